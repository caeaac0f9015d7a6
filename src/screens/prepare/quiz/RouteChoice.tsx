import type { ReactElement } from "react"
import { ChoiceTile } from "../../../components/form/ChoiceTile"
import { Stack } from "../../../components/layout/Stack"
import { formatRoute, type Route } from "../../../domain/route"

interface RouteChoiceProps {
    route: Route
    onChange: (route: Route) => void
}

/** Offers renewal by mail beside a recommended online renewal. */
export function RouteChoice({ route, onChange }: RouteChoiceProps): ReactElement {
    return (
        <Stack gap="sm" role="radiogroup" aria-label="How to renew">
            <ChoiceTile
                icon="laptop"
                title={formatRoute("opr")}
                detail="Simplest, but it can’t be expedited"
                isSelected={route === "opr"}
                onPress={() => onChange("opr")}
            />
            <ChoiceTile
                icon="envelope"
                title={formatRoute("ds82")}
                detail="To expedite, or swap a book and a card"
                isSelected={route === "ds82"}
                onPress={() => onChange("ds82")}
            />
        </Stack>
    )
}
