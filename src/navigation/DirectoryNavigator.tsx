import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { CountriesScreen } from "../screens/directory/CountriesScreen"
import { CountryDetailScreen } from "../screens/directory/CountryDetailScreen"
import type { DirectoryStackParams } from "./routes"
import { useStackOptions } from "./useStackOptions"

const Stack = createNativeStackNavigator<DirectoryStackParams>()

export function DirectoryNavigator(): ReactElement {
    return (
        <Stack.Navigator screenOptions={useStackOptions()}>
            <Stack.Screen name="Countries" component={CountriesScreen} />
            <Stack.Screen name="CountryDetail" component={CountryDetailScreen} />
        </Stack.Navigator>
    )
}
