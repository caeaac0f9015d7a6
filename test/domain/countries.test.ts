import fc from "fast-check"
import { COUNTRIES, getCountry, matchCountries, searchCountries } from "../../src/domain/countries"
import { formatPhoneNumber, getFlagEmoji } from "../../src/domain/country"

function searchCodes(query: string) {
    return searchCountries(query).map(({ iso2 }) => iso2)
}

function expectFirstResult(query: string, expectedIso2: string) {
    expect(searchCodes(query)[0]).toBe(expectedIso2)
}

describe("searchCountries", () => {
    test.each(["", "   ", "."])("returns every country for the blank query %j", (query) => {
        expect(searchCountries(query)).toEqual(COUNTRIES)
    })

    test("ranks each country first for its exact name", () => {
        expect(COUNTRIES.map(({ name }) => searchCountries(name)[0])).toEqual(COUNTRIES)
    })

    test.each([
        [" JAPAN ", "JP"],
        ["cote", "CI"],
        ["Côte d’Ivoire", "CI"],
        ["cote d ivoire", "CI"],
        ["São Tomé", "ST"],
        ["guinea bissau", "GW"],
        ["srilanka", "LK"],
        ["Viet Nam", "VN"],
        ["Trinidad & Tobago", "TT"],
        ["the philippines", "PH"],
    ])("ignores case, accents, spacing and punctuation: %j finds %s", expectFirstResult)

    test.each([
        ["UK", "GB"],
        ["U.K.", "GB"],
        ["uae", "AE"],
        ["DRC", "CD"],
        ["bvi", "VG"],
    ])("knows abbreviations: %j finds %s", expectFirstResult)

    test.each([
        ["Swaziland", "SZ"],
        ["Czech Republic", "CZ"],
        ["Ivory Coast", "CI"],
        ["burma", "MM"],
        ["Holland", "NL"],
        ["Türkiye", "TR"],
        ["Korea", "KR"],
    ])("knows former and everyday names: %j finds %s", expectFirstResult)

    test.each([
        ["St. Lucia", "LC"],
        ["st.lucia", "LC"],
        ["St Kitts & Nevis", "KN"],
        ["st maarten", "SX"],
        ["St. Martin", "MF"],
        ["Saint Barts", "BL"],
    ])("treats St. as Saint: %j finds %s", expectFirstResult)

    test.each([
        ["england", "GB"],
        ["Northern Ireland", "GB"],
        ["bali", "ID"],
        ["Tahiti", "PF"],
        ["Tobago", "TT"],
    ])("knows parts of a country: %j finds %s", expectFirstResult)

    test.each([
        ["Paris, France", "FR"],
        ["Korea, North", "KP"],
        ["Democratic Republic of Congo", "CD"],
    ])("accepts words in any order: %j finds %s", expectFirstResult)

    test.each([
        ["Kingdom of Saudi Arabia", "SA"],
        ["Islamic Republic of Iran", "IR"],
        ["Fiji Islands", "FJ"],
        ["Hong Kong SAR", "HK"],
        ["Mainland China", "CN"],
    ])("ignores the words around a name: %j finds %s", expectFirstResult)

    test.each([
        ["Bordeaux, France", "FR"],
        ["Sayulita, Nayarit, Mexico", "MX"],
    ])("uses the country after an unknown town: %j finds %s", expectFirstResult)

    test.each(["Schengen", "Europe"])("lists the Schengen area for %j", (query) => {
        expect(searchCountries(query)).toEqual(COUNTRIES.filter(({ isSchengen }) => isSchengen))
    })

    test("ranks the host country first for the city of each open post", () => {
        const hosts = COUNTRIES.filter(({ postStatus }) => postStatus === "open")
        expect(hosts.map(({ city }) => searchCountries(city)[0])).toEqual(hosts)
    })

    test("finds the countries that a post covers from abroad", () => {
        expect(searchCodes("Bridgetown")).toContain("LC")
    })

    test("ranks the start of a name above a match inside a name", () => {
        expect(searchCodes("oma")).toEqual(["OM", "RO", "SO"])
    })

    test.each([
        "Atlantis",
        "Atlantis,",
        "US",
        "USA",
        "American Samoa",
        "US Virgin Islands",
        "Santa Fe, New Mexico",
    ])("returns nothing for %j", (query) => {
        expect(searchCountries(query)).toEqual([])
    })

    test("never returns a country twice", () => {
        fc.assert(
            fc.property(fc.string({ maxLength: 4 }), (query) => {
                const codes = searchCodes(query)
                expect(codes).toEqual([...new Set(codes)])
            }),
            { seed: 1 },
        )
    })
})

test("matchCountries reports the term that matched", () => {
    expect(matchCountries("scotl")).toMatchObject([{ country: { iso2: "GB" }, term: "Scotland" }])
})

test("getCountry names an unknown code in its error", () => {
    expect(() => getCountry("ZZ")).toThrow('"ZZ"')
})

test("getFlagEmoji maps a code to its regional indicators", () => {
    expect(getFlagEmoji("JP")).toBe("🇯🇵")
})

test("formatPhoneNumber groups the digits", () => {
    expect(formatPhoneNumber("+81332245000")).toBe("+81 3 3224 5000")
})
