import directory from "../data/countries.json"
import type { Country } from "./country"
import { createSearchIndex, querySearchIndex, type SearchEntry } from "./countrySearch"
import { normalizeSearchText } from "./text"

/** Sorted by name. A test validates the file, so that a launch does not have to. */
export const COUNTRIES = directory.countries as Country[]

export type CountryMatch = Pick<SearchEntry, "country" | "term">

// Built by the first search, which keeps it out of the launch.
let searchIndex: SearchEntry[] | undefined

export function getCountry(iso2: string): Country {
    const country = COUNTRIES.find((candidate) => candidate.iso2 === iso2)
    if (!country) throw new Error(`No bundled country has iso2 "${iso2}"`)
    return country
}

export function isBlankQuery(query: string): boolean {
    return normalizeSearchText(query) === ""
}

/** Pairs each result of `searchCountries` with the name, alias or city that matched `query`. */
export function matchCountries(query: string): CountryMatch[] {
    if (isBlankQuery(query)) return COUNTRIES.map((country) => ({ country, term: country.name }))
    searchIndex ??= createSearchIndex(COUNTRIES)
    return querySearchIndex(searchIndex, query)
}

/** Returns the best match first, and every country for a blank `query`. */
export function searchCountries(query: string): Country[] {
    return matchCountries(query).map(({ country }) => country)
}
