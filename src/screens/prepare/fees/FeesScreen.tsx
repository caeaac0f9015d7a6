import type { ReactElement } from "react"
import { PageTitle } from "../../../components/layout/PageTitle"
import { Screen } from "../../../components/layout/Screen"

export function FeesScreen(): ReactElement {
    return (
        <Screen>
            <PageTitle title="Fees" />
        </Screen>
    )
}
