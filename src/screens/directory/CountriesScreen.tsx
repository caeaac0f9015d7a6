import type { ReactElement } from "react"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"

export function CountriesScreen(): ReactElement {
    return (
        <Screen>
            <PageTitle title="Countries" />
        </Screen>
    )
}
