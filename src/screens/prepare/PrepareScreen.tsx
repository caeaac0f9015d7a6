import type { ReactElement } from "react"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"

export function PrepareScreen(): ReactElement {
    return (
        <Screen>
            <PageTitle title="Prepare" />
        </Screen>
    )
}
