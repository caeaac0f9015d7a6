import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Rect } from "react-native-svg"
import { Icon, type IconName } from "../../../components/typography/Icon"
import { RADIUS, SPACING } from "../../../config/theme/metrics"
import { useTheme } from "../../../context/ThemeContext"
import { FamilyShape, type FamilyVariant } from "./FamilyShape"

export interface FamilyThumbnailProps {
    variant: FamilyVariant
    badgeIcon: IconName
}

const SIZE = 64

/** Hidden from screen readers: the adjacent text names the situation. */
export function FamilyThumbnail({ variant, badgeIcon }: FamilyThumbnailProps): ReactElement {
    const { colors } = useTheme()
    return (
        <View aria-hidden style={styles.thumbnail}>
            <Svg width={SIZE} height={SIZE}>
                <Rect width={SIZE} height={SIZE} rx={RADIUS.tile} fill={colors.primaryContainer} />
                <FamilyShape variant={variant} transform="translate(32 49) scale(0.84)" />
            </Svg>
            <View
                style={[
                    styles.badge,
                    { backgroundColor: colors.primary, borderColor: colors.background },
                ]}
            >
                <Icon name={badgeIcon} size={11} color="onPrimary" />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    thumbnail: { marginRight: SPACING.sm },
    badge: {
        position: "absolute",
        right: -SPACING.sm,
        bottom: -SPACING.xs,
        width: 26,
        height: 26,
        alignItems: "center",
        justifyContent: "center",
        borderWidth: 2,
        borderRadius: RADIUS.pill,
    },
})
