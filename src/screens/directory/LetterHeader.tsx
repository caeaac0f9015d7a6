import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Text } from "../../components/typography/Text"
import { SPACING } from "../../config/theme/metrics"
import { useTheme } from "../../context/ThemeContext"

interface LetterHeaderProps {
    letter: string
    /** The pinned copy repeats a header of the list, so screen readers skip it. */
    isPinnedCopy: boolean
}

export function LetterHeader({ letter, isPinnedCopy }: LetterHeaderProps): ReactElement {
    const { colors } = useTheme()
    return (
        <View
            aria-hidden={isPinnedCopy}
            style={[styles.header, { backgroundColor: colors.surface }]}
        >
            <Text variant="detailStrong" color="primary" role="heading">
                {letter}
            </Text>
        </View>
    )
}

const styles = StyleSheet.create({
    header: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.xs },
})
