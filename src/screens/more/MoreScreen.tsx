import { CommonActions, useNavigation } from "@react-navigation/native"
import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { ListRow } from "../../components/cards/ListRow"
import { StateSheet } from "../../components/form/StateSheet"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"
import { Section } from "../../components/layout/Section"
import { Text } from "../../components/typography/Text"
import { useToast } from "../../context/ToastContext"
import { findState } from "../../domain/states"
import { useNotificationPermission } from "../../hooks/useNotificationPermission"
import { useSetting } from "../../hooks/useStoredData"
import { AppearanceControl } from "./AppearanceControl"
import { DeleteAllDataSheet } from "./DeleteAllDataSheet"

export function MoreScreen(): ReactElement {
    const navigation = useNavigation()
    const showToast = useToast()
    const stateCode = useSetting("stateCode")
    const { permission } = useNotificationPermission()
    const [openSheet, setOpenSheet] = useState<"state" | "delete" | null>(null)
    const areNotificationsOff = permission === "denied" || permission === "undetermined"

    function handleDeleted(): void {
        setOpenSheet(null)
        showToast("All data deleted")
        // A reset remounts every tab, which also discards searches and trip dates held in memory.
        navigation.dispatch(CommonActions.reset({ routes: [{ name: "Family" }] }))
    }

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
            <Section title="Privacy and data">
                <ListRow
                    icon="lock"
                    title="Privacy"
                    detail="Everything stays on this phone"
                    onPress={() => navigation.navigate("Privacy")}
                />
                <ListRow
                    icon="circle-info"
                    title="About RenewBy"
                    detail="Disclaimer and data versions"
                    onPress={() => navigation.navigate("About")}
                />
                <ListRow
                    icon="trash-can"
                    tone="error"
                    title="Delete all data"
                    trailing={null}
                    hasDivider={false}
                    onPress={() => setOpenSheet("delete")}
                />
            </Section>
            <Text variant="caption" color="secondaryText" align="center">
                RenewBy isn’t affiliated with the U.S. government. The State Department is the
                official source.
            </Text>
            {openSheet === "delete" && (
                <DeleteAllDataSheet onDeleted={handleDeleted} onClose={() => setOpenSheet(null)} />
            )}
            {openSheet === "state" && <StateSheet onClose={() => setOpenSheet(null)} />}
        </Screen>
    )
}
