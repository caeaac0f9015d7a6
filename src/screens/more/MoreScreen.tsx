import { useNavigation } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { ListRow } from "../../components/cards/ListRow"
import { StateSheet } from "../../components/form/StateSheet"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"
import { Section } from "../../components/layout/Section"
import { findState } from "../../domain/states"
import { useNotificationPermission } from "../../hooks/useNotificationPermission"
import { useSetting } from "../../hooks/useStoredData"
import { AppearanceControl } from "./AppearanceControl"

export function MoreScreen(): ReactElement {
    const navigation = useNavigation()
    const stateCode = useSetting("stateCode")
    const { permission } = useNotificationPermission()
    const [openSheet, setOpenSheet] = useState<"state" | null>(null)
    const areNotificationsOff = permission === "denied" || permission === "undetermined"

    return (
        <Screen>
            <PageTitle title="More" />
            <View>
                <ListRow
                    icon="location-dot"
                    title="State of residence"
                    detail={findState(stateCode)?.name ?? "Not set"}
                    onPress={() => setOpenSheet("state")}
                />
                <ListRow
                    icon={areNotificationsOff ? "bell-slash" : "bell"}
                    tone={areNotificationsOff ? "caution" : "primary"}
                    title="Notifications"
                    detail={areNotificationsOff ? "Off" : "Reminders and your calendar"}
                    onPress={() => navigation.navigate("NotificationSettings")}
                />
                <ListRow
                    icon="child-reaching"
                    title="Minor consent"
                    detail="Forms and travel letters for children"
                    onPress={() => navigation.navigate("Consent", {})}
                />
                <ListRow
                    icon="phone"
                    title="State Department contacts"
                    detail="Appointments, status and emergencies"
                    onPress={() => navigation.navigate("Contacts")}
                />
            </View>
            <Section title="Appearance">
                <AppearanceControl />
            </Section>
            {openSheet === "state" && <StateSheet onClose={() => setOpenSheet(null)} />}
        </Screen>
    )
}
