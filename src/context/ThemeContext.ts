import { createContext, use } from "react"
import { COLORS, type Colors, type ColorScheme } from "../config/theme/colors"

/** A subtree can provide its own value: the camera screens are always dark. */
export const ThemeContext = createContext<ColorScheme>("light")

export function useTheme(): { colorScheme: ColorScheme; colors: Colors } {
    const colorScheme = use(ThemeContext)
    return { colorScheme, colors: COLORS[colorScheme] }
}
