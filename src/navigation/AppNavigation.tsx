import { DarkTheme, DefaultTheme, NavigationContainer } from "@react-navigation/native"
import { useMemo, type ReactElement } from "react"
import { useTheme } from "../context/ThemeContext"
import { useSynchronization } from "../hooks/useSynchronization"
import { RootStackNavigator } from "./RootStackNavigator"

/** Mounted only once every collection has loaded, so that nothing writes earlier. */
export function AppNavigation(): ReactElement {
    const { colorScheme, colors } = useTheme()
    const navigationTheme = useMemo(() => {
        const baseTheme = colorScheme === "dark" ? DarkTheme : DefaultTheme
        return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }
    }, [colorScheme, colors])
    useSynchronization()

    return (
        <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
            <RootStackNavigator />
        </NavigationContainer>
    )
}
