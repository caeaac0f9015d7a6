import { StatusBar } from "expo-status-bar"
import { useEffect, type ReactElement, type ReactNode } from "react"
import { useColorScheme } from "react-native"
import { useServices } from "../../context/ServicesContext"
import { ThemeContext } from "../../context/ThemeContext"
import { useSetting } from "../../hooks/useStoredData"

interface ThemeProviderProps {
    children: ReactNode
}

export function ThemeProvider({ children }: ThemeProviderProps): ReactElement {
    const { system } = useServices()
    const appearance = useSetting("appearance")
    const systemScheme = useColorScheme() === "dark" ? "dark" : "light"
    const colorScheme = appearance === "system" ? systemScheme : appearance

    useEffect(() => system.setAppearance(appearance), [system, appearance])

    return (
        <ThemeContext value={colorScheme}>
            <StatusBar style={colorScheme === "dark" ? "light" : "dark"} />
            {children}
        </ThemeContext>
    )
}
