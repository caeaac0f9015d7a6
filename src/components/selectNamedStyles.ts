import { clsx, type ClassValue } from "clsx"
import type { ViewStyle } from "react-native"

/** Resolves conditional style names, such as `"chip", { large: isLarge }`, to a style array. */
export function selectNamedStyles(
    namedStyles: Record<string, ViewStyle>,
    ...styleNames: ClassValue[]
): (ViewStyle | undefined)[] {
    return clsx(styleNames)
        .split(" ")
        .map((styleName) => namedStyles[styleName])
}
