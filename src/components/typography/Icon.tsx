import glyphs from "@react-native-vector-icons/fontawesome6/glyphmaps/FontAwesome6_solid.json"
import type { ReactElement } from "react"
import { StyleSheet, Text } from "react-native"
import type { ColorName } from "../../config/theme/colors"
import { FONT_FAMILY } from "../../config/theme/typography"
import { useTheme } from "../../context/ThemeContext"

export type IconName = keyof typeof glyphs

interface IconProps {
    name: IconName
    size?: number
    color?: ColorName
}

/** Draws the solid font directly, because the package's component also bundles two other fonts. */
export function Icon({ name, size = 18, color = "primary" }: IconProps): ReactElement {
    const { colors } = useTheme()
    // FontAwesome's widest glyphs are 1.25 em.
    const boxSize = Math.ceil(size * 1.25)
    return (
        <Text
            aria-hidden
            allowFontScaling={false}
            style={[
                styles.glyph,
                { color: colors[color], fontSize: size, lineHeight: boxSize, minWidth: boxSize },
            ]}
        >
            {String.fromCodePoint(glyphs[name])}
        </Text>
    )
}

const styles = StyleSheet.create({
    glyph: { fontFamily: FONT_FAMILY.icons, textAlign: "center" },
})
