import type { ReactElement } from "react"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"

export function ConsentTemplatesScreen(): ReactElement {
    return (
        <Screen>
            <PageTitle title="ConsentTemplates" />
        </Screen>
    )
}
