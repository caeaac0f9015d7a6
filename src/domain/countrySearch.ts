import countryAliases from "../data/countryAliases.json"
import type { Country } from "./country"
import { normalizeSearchText } from "./text"

export interface SearchEntry {
    country: Country
    /** The name, alias or city as it is displayed. */
    term: string
    /** `term` from one of its words onward, normalized and without spaces. */
    key: string
    isWholeTerm: boolean
}

const ALIASES_BY_ISO2: Record<string, string[]> = countryAliases.aliasesByIso2
const SAINT_SPELLINGS = ["saint", "st", "sint"]
const SCHENGEN_TERM = "Schengen area, Europe"
/** Words that surround a name, as in "Republic of Panama" and "the Fiji Islands". */
const STOP_WORDS = (
    "the and of city island islands mainland sar " +
    "federal islamic kingdom republic socialist state"
).split(" ")
/** A shorter query, such as "US", is inside many unrelated names. */
const MIN_INFIX_LENGTH = 3

function splitWords(text: string): string[] {
    return normalizeSearchText(text).split(" ").filter(Boolean)
}

/** Returns one key for each word of `term` after the first. */
function createInnerKeys(term: string): string[] {
    const words = splitWords(term)
    return words.slice(1).map((_, index) => words.slice(index + 1).join(""))
}

/** Returns the key of the whole `term`, in each spelling of a leading "Saint". */
function createLeadingKeys(term: string): string[] {
    const [firstWord = "", ...otherWords] = splitWords(term)
    const spellings = SAINT_SPELLINGS.includes(firstWord) ? SAINT_SPELLINGS : [firstWord]
    return spellings.map((spelling) => spelling + otherWords.join(""))
}

function createEntries(
    countries: Country[],
    getTerms: (country: Country) => string[],
): SearchEntry[] {
    const terms = countries.flatMap((country) =>
        getTerms(country).map((term) => ({ country, term })),
    )
    return [
        ...terms.flatMap(({ country, term }) =>
            createLeadingKeys(term).map((key) => ({ country, term, key, isWholeTerm: true })),
        ),
        ...terms.flatMap(({ country, term }) =>
            createInnerKeys(term).map((key) => ({ country, term, key, isWholeTerm: false })),
        ),
    ]
}

/** Entries are in rank order, so a search filters and never sorts. */
export function createSearchIndex(countries: Country[]): SearchEntry[] {
    return [
        ...createEntries(countries, ({ name }) => [name]),
        ...createEntries(countries, ({ iso2 }) => ALIASES_BY_ISO2[iso2] ?? []),
        ...createEntries(countries, ({ city, postStatus }) =>
            postStatus === "open" ? [city] : [],
        ),
        ...createEntries(countries, ({ city, postStatus }) =>
            postStatus === "open" ? [] : [city],
        ),
        ...createEntries(countries, ({ isSchengen }) => (isSchengen ? [SCHENGEN_TERM] : [])),
    ]
}

function isInsideName({ term, country }: SearchEntry, queryKey: string): boolean {
    return (
        queryKey.length >= MIN_INFIX_LENGTH &&
        term === country.name &&
        normalizeSearchText(term).includes(queryKey)
    )
}

/** Ranks exact matches, then prefixes, then matches inside a word of the country's name. */
function matchKey(index: SearchEntry[], queryKey: string): SearchEntry[] {
    const exactEntries: SearchEntry[] = []
    const prefixEntries: SearchEntry[] = []
    const infixEntries: SearchEntry[] = []
    for (const entry of index) {
        const matchIndex = entry.key.indexOf(queryKey)
        if (matchIndex === -1) continue
        if (entry.isWholeTerm && entry.key === queryKey) exactEntries.push(entry)
        else if (matchIndex === 0) prefixEntries.push(entry)
        else if (isInsideName(entry, queryKey)) infixEntries.push(entry)
    }
    return exactEntries.concat(prefixEntries, infixEntries)
}

/** Keeps the countries that match each of `words`, in any order, as in "Paris, France". */
function matchEveryWord(index: SearchEntry[], words: string[]): SearchEntry[] {
    const [firstWord, ...otherWords] = words.filter((word) => !STOP_WORDS.includes(word))
    if (firstWord === undefined) return []
    const entries = matchKey(index, firstWord)
    const countries = new Set(entries.map(({ country }) => country))
    const candidateIndex = index.filter(({ country }) => countries.has(country))
    const countrySets = otherWords.map(
        (word) => new Set(matchKey(candidateIndex, word).map(({ country }) => country)),
    )
    return entries.filter(({ country }) => countrySets.every((set) => set.has(country)))
}

/** Matches `query` as a phrase, else word by word, else by its part after the last comma. */
function matchQuery(index: SearchEntry[], query: string): SearchEntry[] {
    const words = splitWords(query)
    if (words.length === 0) return []
    const phraseEntries = matchKey(index, words.join(""))
    if (phraseEntries.length > 0) return phraseEntries
    const wordEntries = matchEveryWord(index, words)
    if (wordEntries.length > 0 || !query.includes(",")) return wordEntries
    return matchQuery(index, query.slice(query.lastIndexOf(",") + 1))
}

/** Returns the best entry of each country that matches `query`, best match first. */
export function querySearchIndex(index: SearchEntry[], query: string): SearchEntry[] {
    const entriesByCountry = new Map<Country, SearchEntry>()
    for (const entry of matchQuery(index, query)) {
        if (!entriesByCountry.has(entry.country)) entriesByCountry.set(entry.country, entry)
    }
    return [...entriesByCountry.values()]
}
