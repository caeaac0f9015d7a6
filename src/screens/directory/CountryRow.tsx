import type { ReactElement } from "react"
import { ListRow } from "../../components/cards/ListRow"
import type { CountryMatch } from "../../domain/countries"
import { Flag } from "./Flag"
import { describeRule } from "./ruleText"

interface CountryRowProps {
    match: CountryMatch
    onSelect: (iso2: string) => void
}

export function CountryRow({ match: { country, term }, onSelect }: CountryRowProps): ReactElement {
    const { summary } = describeRule(country)
    return (
        <ListRow
            leading={<Flag iso2={country.iso2} />}
            title={country.name}
            detail={country.name.includes(term) ? summary : `Matches “${term}”\n${summary}`}
            onPress={() => onSelect(country.iso2)}
        />
    )
}
