import { selectionAsync } from "expo-haptics"
import type { ReactElement } from "react"
import {
    Pressable,
    StyleSheet,
    type PressableProps,
    type Role,
    type StyleProp,
    type ViewStyle,
} from "react-native"

interface TouchableProps extends Omit<PressableProps, "style" | "onPress"> {
    role: Role
    onPress: () => void
    style?: StyleProp<ViewStyle>
}

const SELECTION_ROLES: Role[] = ["radio", "checkbox", "switch"]

/** The base of every control: a pressed state, and a haptic for selection roles. */
export function Touchable({ role, onPress, style, ...props }: TouchableProps): ReactElement {
    function handlePress(): void {
        if (SELECTION_ROLES.includes(role)) void selectionAsync()
        onPress()
    }

    return (
        <Pressable
            role={role}
            onPress={handlePress}
            style={({ pressed }) => [style, pressed && styles.pressed]}
            {...props}
        />
    )
}

const styles = StyleSheet.create({
    pressed: { opacity: 0.65 },
})
