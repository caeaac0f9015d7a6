import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import type { ReactElement } from "react"
import { FamilyScreen } from "../screens/family/FamilyScreen"
import { MoreScreen } from "../screens/more/MoreScreen"
import { PhotoScreen } from "../screens/photo/PhotoScreen"
import { PrepareScreen } from "../screens/prepare/PrepareScreen"
import { DirectoryNavigator } from "./DirectoryNavigator"
import type { RootScreenProps, TabParams } from "./routes"
import { TabBar } from "./TabBar"
import { useReminderTaps } from "./useReminderTaps"
import { useTimeZoneReload } from "./useTimeZoneReload"

const Tab = createBottomTabNavigator<TabParams>()

export function TabNavigator({ navigation }: RootScreenProps<"Tabs">): ReactElement {
    useReminderTaps(navigation)
    useTimeZoneReload(navigation)
    return (
        <Tab.Navigator
            screenOptions={{ headerShown: false }}
            tabBar={(props) => <TabBar {...props} />}
        >
            <Tab.Screen name="Family" component={FamilyScreen} />
            <Tab.Screen name="Prepare" component={PrepareScreen} />
            <Tab.Screen name="Photo" component={PhotoScreen} />
            <Tab.Screen name="Directory" component={DirectoryNavigator} />
            <Tab.Screen name="More" component={MoreScreen} />
        </Tab.Navigator>
    )
}
