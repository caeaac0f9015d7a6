import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { Section } from "../../../components/layout/Section"
import { Text } from "../../../components/typography/Text"
import { countChecks, PHOTO_CHECKS, type PhotoDraft } from "../../../domain/photo/draft"
import { OutdatedNotice } from "../drafts/OutdatedNotice"
import { useApplication } from "../../../hooks/useApplication"
import { useRetake } from "../drafts/useRetake"
import { CheckRow } from "./CheckRow"
import { CropSummary } from "./CropSummary"
import { useMeasurement } from "./useMeasurement"

interface DraftReviewProps {
    draft: PhotoDraft
}

export function DraftReview({ draft }: DraftReviewProps): ReactElement {
    const navigation = useNavigation()
    const measurement = useMeasurement(draft)
    const isRenewingOnline = useApplication(draft.profileId).plan.route === "opr"
    const retakePhoto = useRetake(draft)

    function adjustCrop(): void {
        navigation.navigate("PhotoAlign", { kind: "draft", draftId: draft.id })
    }

    return (
        <Screen
            header={
                <ScreenHeader
                    title="Check the photo"
                    action={<Button label="Retake" variant="text" onPress={retakePhoto} />}
                />
            }
            footer={
                <Button
                    label={isRenewingOnline ? "Make upload file" : "Make print sheet"}
                    onPress={() => navigation.navigate("PhotoExport", { draftId: draft.id })}
                />
            }
        >
            <OutdatedNotice draft={draft} />
            <CropSummary draft={draft} onAdjust={adjustCrop} />
            <Section
                title={`Your checklist · ${countChecks(draft, "pass")} of ${PHOTO_CHECKS.length}`}
            >
                <Text variant="detail" color="secondaryText">
                    Tap the picture that matches your photo.
                </Text>
                {PHOTO_CHECKS.map((check) => (
                    <CheckRow
                        key={check}
                        draft={draft}
                        check={check}
                        measurement={measurement}
                        fixAction={
                            check === "headSize"
                                ? { label: "Adjust the lines", onPress: adjustCrop }
                                : { label: "Retake the photo", onPress: retakePhoto }
                        }
                    />
                ))}
            </Section>
            <Text variant="detail" color="secondaryText">
                The photo must be from the last 6 months, with no uniform, and no head covering
                unless it’s religious or medical and you include a signed statement.
            </Text>
        </Screen>
    )
}
