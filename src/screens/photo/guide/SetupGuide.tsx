import type { ReactElement } from "react"
import { View } from "react-native"
import { ListRow } from "../../../components/cards/ListRow"
import { Stack } from "../../../components/layout/Stack"
import type { IconName } from "../../../components/typography/Icon"
import type { PhotoMode } from "../../../domain/photo/source"
import { SetupScene } from "./SetupScene"

interface SetupGuideProps {
    mode: PhotoMode
}

const TIPS: Record<PhotoMode, { icon: IconName; title: string; detail: string }[]> = {
    standard: [
        {
            icon: "paint-roller",
            title: "Plain white or off-white wall",
            detail: "Step away to avoid shadows",
        },
        { icon: "cloud-sun", title: "Daylight from the front", detail: "Face a window" },
        { icon: "glasses", title: "No glasses", detail: "Eyes open, mouth closed" },
        {
            icon: "user-group",
            title: "Someone else holds the phone",
            detail: "At eye level. Selfies aren’t accepted",
        },
    ],
    baby: [
        {
            icon: "baby",
            title: "Lay your baby on a white sheet",
            detail: "Smooth out the folds",
        },
        {
            icon: "cloud-sun",
            title: "Daylight, and no shadow",
            detail: "Don’t stand between baby and window",
        },
        {
            icon: "hand",
            title: "No hands or pacifier",
            detail: "An infant’s eyes may be closed",
        },
        {
            icon: "mobile-screen",
            title: "Shoot straight down",
            detail: "Hold the phone flat, with both hands",
        },
    ],
}

export function SetupGuide({ mode }: SetupGuideProps): ReactElement {
    const tips = TIPS[mode]
    return (
        <Stack gap="xs">
            <Stack align="center">
                <SetupScene mode={mode} />
            </Stack>
            <View>
                {tips.map((tip, index) => (
                    <ListRow key={tip.title} {...tip} hasDivider={index < tips.length - 1} />
                ))}
            </View>
        </Stack>
    )
}
