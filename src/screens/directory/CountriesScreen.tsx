import { useEffect, useMemo, useState, type ReactElement } from "react"
import { Keyboard, StyleSheet } from "react-native"
import { SearchField } from "../../components/form/SearchField"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"
import { Stack } from "../../components/layout/Stack"
import { SPACING } from "../../config/theme/metrics"
import { COUNTRIES, isBlankQuery, matchCountries } from "../../domain/countries"
import { clearPlannedTrip } from "../../hooks/usePlannedTrip"
import type { DirectoryScreenProps } from "../../navigation/routes"
import { CountryList } from "./CountryList"
import { NoResults } from "./NoResults"

export function CountriesScreen({ navigation }: DirectoryScreenProps<"Countries">): ReactElement {
    const [query, setQuery] = useState("")
    const matches = useMemo(() => matchCountries(query), [query])
    const isSearching = !isBlankQuery(query)

    // This screen is the root of its tab, and Delete all data remounts every tab.
    useEffect(() => clearPlannedTrip, [])

    function openCountry(iso2: string): void {
        Keyboard.dismiss()
        navigation.navigate("CountryDetail", { iso2 })
    }

    return (
        <Screen isScrollable={false}>
            <Stack style={styles.header}>
                <PageTitle
                    title="Directory"
                    subtitle={
                        isSearching
                            ? `${matches.length} of ${COUNTRIES.length} destinations`
                            : "Passport rules and embassy contacts"
                    }
                />
                <SearchField label="Search countries" value={query} onChange={setQuery} />
            </Stack>
            {matches.length === 0 ? (
                <NoResults onClear={() => setQuery("")} />
            ) : (
                <CountryList
                    matches={matches}
                    hasLetterSections={!isSearching}
                    onSelect={openCountry}
                />
            )}
        </Screen>
    )
}

const styles = StyleSheet.create({
    header: { padding: SPACING.md, paddingBottom: SPACING.ms },
})
