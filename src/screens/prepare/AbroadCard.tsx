import { useNavigation } from "@react-navigation/native"
import type { ReactElement } from "react"
import { View } from "react-native"
import { CopyRow } from "../../components/cards/CopyRow"
import { ListRow } from "../../components/cards/ListRow"
import { Notice } from "../../components/feedback/Notice"
import contacts from "../../data/contacts.json"

export function AbroadCard(): ReactElement {
    const navigation = useNavigation()

    function openDirectory(): void {
        navigation.navigate(
            "Tabs",
            { screen: "Directory", params: { screen: "Countries", pop: true } },
            { pop: true },
        )
    }

    return (
        <View>
            <Notice
                tone="caution"
                icon="earth-americas"
                title="Follow your embassy’s steps"
                message="Don’t mail to a U.S. address. Each U.S. embassy sets how to apply, how to pay and how long it takes."
            />
            <ListRow
                icon="building-columns"
                title="Find your embassy"
                detail="Look up your country in the Directory"
                onPress={openDirectory}
            />
            <CopyRow
                address={contacts.canadaEmbassySite}
                detail="In Canada? Start here."
                hasDivider={false}
            />
        </View>
    )
}
