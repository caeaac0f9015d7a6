import { useEffect, useRef, useState, type ReactElement } from "react"
import type { ScrollView } from "react-native"
import { Notice } from "../../../components/feedback/Notice"
import { ChoiceTile } from "../../../components/form/ChoiceTile"
import { SegmentedControl } from "../../../components/form/SegmentedControl"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { Stack } from "../../../components/layout/Stack"
import { countChecks, type PhotoDraft } from "../../../domain/photo/draft"
import type { SheetLayoutName } from "../../../domain/photo/sheet"
import { OutdatedNotice } from "../drafts/OutdatedNotice"
import { useApplication } from "../../../hooks/useApplication"
import { useRetake } from "../drafts/useRetake"
import { DeliveryNotice } from "./DeliveryNotice"
import { ExportActions } from "./ExportActions"
import { ExportPreview } from "./ExportPreview"
import { ExportSteps } from "./ExportSteps"
import { useDelivery } from "./useDelivery"
import { useExportFile } from "./useExportFile"

interface DraftExportProps {
    draft: PhotoDraft
}

const PURPOSE_OPTIONS = [
    { value: "print", label: "Print sheet" },
    { value: "online", label: "Online renewal" },
] as const

const LAYOUT_OPTIONS = [
    {
        name: "two_copies",
        icon: "table-columns",
        title: "Two copies",
        detail: "Best: cut marks and a ruler",
    },
    {
        name: "six_copies",
        icon: "table-cells",
        title: "Six copies",
        detail: "Printers may trim the edges",
    },
] as const

export function DraftExport({ draft }: DraftExportProps): ReactElement {
    const scrollRef = useRef<ScrollView>(null)
    const retakePhoto = useRetake(draft)
    const initialPurpose = useApplication(draft.profileId).plan.route === "opr" ? "online" : "print"
    const [purpose, setPurpose] = useState<"print" | "online">(initialPurpose)
    const [layoutName, setLayoutName] = useState<SheetLayoutName>("two_copies")
    const format = purpose === "online" ? "online" : layoutName
    const { file, retry } = useExportFile(draft, format)
    const readyFile = file?.status === "ready" ? file : undefined
    const delivery = useDelivery(readyFile?.uri)
    const outcome =
        delivery.state === "saving" || delivery.state === "sharing" ? undefined : delivery.state

    useEffect(() => {
        if (outcome) scrollRef.current?.scrollTo({ y: 0, animated: false })
    }, [outcome])

    return (
        <Screen
            scrollRef={scrollRef}
            header={<ScreenHeader title="Print or upload" />}
            footer={<ExportActions delivery={delivery} isFileReady={readyFile !== undefined} />}
        >
            <Stack>
                {outcome && <DeliveryNotice outcome={outcome} isOnline={purpose === "online"} />}
                <OutdatedNotice draft={draft} />
                {countChecks(draft, "fail") > 0 && (
                    <Notice
                        tone="warning"
                        title="You marked something to fix"
                        message="A photo that misses a rule can hold up the application."
                    />
                )}
                <SegmentedControl
                    label="What the photo is for"
                    options={PURPOSE_OPTIONS}
                    value={purpose}
                    onChange={setPurpose}
                />
                {(!file || readyFile) && (
                    <ExportPreview draft={draft} format={format} file={readyFile} />
                )}
                {file?.status === "failed" && (
                    <Notice
                        isAlert
                        tone="error"
                        title="Couldn’t make the file"
                        message="Free up some storage and try again. If it still fails, retake the photo."
                        action={{ label: "Try again", onPress: retry }}
                    />
                )}
                {file?.status === "size_out_of_range" && (
                    <Notice
                        isAlert
                        tone="error"
                        title="This photo can’t be uploaded"
                        message="The renewal site takes files from 54 KB to 10 MB, and this one doesn’t fit. Take a new photo with the camera."
                        action={{ label: "Retake", onPress: retakePhoto }}
                    />
                )}
                {purpose === "print" && (
                    <Stack gap="sm" role="radiogroup" aria-label="Copies on the sheet">
                        {LAYOUT_OPTIONS.map(({ name, ...option }) => (
                            <ChoiceTile
                                key={name}
                                {...option}
                                isSelected={name === layoutName}
                                onPress={() => setLayoutName(name)}
                            />
                        ))}
                    </Stack>
                )}
            </Stack>
            {file?.status !== "size_out_of_range" && <ExportSteps format={format} />}
        </Screen>
    )
}
