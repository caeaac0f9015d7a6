import type { BottomTabBarProps } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { StyleSheet, View } from "react-native"
import { Touchable } from "../components/button/Touchable"
import { Icon, type IconName } from "../components/typography/Icon"
import { Text } from "../components/typography/Text"
import { SPACING } from "../config/theme/metrics"
import { useTheme } from "../context/ThemeContext"
import type { TabParams } from "./routes"

const TAB_ICONS: Record<keyof TabParams, IconName> = {
    Family: "users",
    Prepare: "list-check",
    Photo: "camera",
    Directory: "earth-americas",
    More: "ellipsis",
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
    const { colors } = useTheme()

    function selectTab(route: { key: string; name: string }): void {
        // Nested stacks and lists listen for this event to return to their top.
        navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true })
        navigation.navigate(route.name)
    }

    return (
        <View
            role="tablist"
            style={[
                styles.bar,
                {
                    backgroundColor: colors.background,
                    borderColor: colors.divider,
                    paddingBottom: insets.bottom,
                },
            ]}
        >
            {state.routes.map((route, index) => {
                const isSelected = index === state.index
                const color = isSelected ? "primary" : "secondaryText"
                return (
                    <Touchable
                        key={route.key}
                        role="tab"
                        aria-label={route.name}
                        aria-selected={isSelected}
                        onPress={() => selectTab(route)}
                        style={styles.tab}
                    >
                        {isSelected && (
                            <View style={[styles.indicator, { backgroundColor: colors.primary }]} />
                        )}
                        <Icon
                            name={TAB_ICONS[route.name as keyof TabParams]}
                            size={20}
                            color={color}
                        />
                        <Text variant="tab" color={color} maxFontSizeMultiplier={1.2}>
                            {route.name}
                        </Text>
                    </Touchable>
                )
            })}
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: "row", borderTopWidth: StyleSheet.hairlineWidth },
    tab: {
        flex: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xxs,
        minHeight: 60,
    },
    indicator: { position: "absolute", top: 0, left: 0, right: 0, height: 3 },
})
