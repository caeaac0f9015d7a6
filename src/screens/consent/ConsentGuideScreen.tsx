import type { ReactElement } from "react"
import type { RootScreenProps } from "../../navigation/routes"
import { SituationGuide } from "./guide/SituationGuide"
import { SituationQuestion } from "./guide/SituationQuestion"

export function ConsentGuideScreen({
    navigation,
    route,
}: RootScreenProps<"ConsentGuide">): ReactElement {
    if (route.params.situation) return <SituationGuide situation={route.params.situation} />
    return (
        <SituationQuestion
            onSelect={(situation) => navigation.push("ConsentGuide", { situation })}
        />
    )
}
