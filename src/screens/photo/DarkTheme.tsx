import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import type { ReactElement, ReactNode } from "react"
import { ThemeContext } from "../../context/ThemeContext"

interface DarkThemeProps {
    children: ReactNode
}

/** Keeps a screen dark in either appearance. */
export function DarkTheme({ children }: DarkThemeProps): ReactElement {
    const isFocused = useIsFocused()
    return (
        <ThemeContext value="dark">
            {isFocused && <StatusBar style="light" />}
            {children}
        </ThemeContext>
    )
}
