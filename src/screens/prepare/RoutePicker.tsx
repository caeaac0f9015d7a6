import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Button } from "../../components/button/Button"
import { Notice } from "../../components/feedback/Notice"
import { Field } from "../../components/form/Field"
import { SegmentedControl } from "../../components/form/SegmentedControl"
import { Stack } from "../../components/layout/Stack"
import { SPACING } from "../../config/theme/metrics"
import { formatPlanRoute, type ApplicationPlan } from "../../domain/applicationPlan"
import { formatRoute, type Route } from "../../domain/route"

interface RoutePickerProps {
    plan: ApplicationPlan
    onChange: (route: Route) => void
    onOpenQuiz: () => void
}

/** `fixedDestinationLabel` applies when every form goes to an agency or an embassy. */
const ROUTE_OPTIONS: { value: Route; label: string; fixedDestinationLabel?: string }[] = [
    { value: "opr", label: "Online" },
    { value: "ds82", label: "By mail", fixedDestinationLabel: "Renewal" },
    { value: "ds11", label: "In person", fixedDestinationLabel: "New" },
    { value: "ds5504", label: "Correct" },
]

export function RoutePicker({ plan, onChange, onOpenQuiz }: RoutePickerProps): ReactElement {
    const { route, quizRoute, routeRestriction, submission } = plan
    const isDestinationFixed = submission === "agency" || submission === "embassy"
    // Anyone who can renew online can also renew by mail.
    const matchesQuiz = route === quizRoute || (quizRoute === "opr" && route === "ds82")
    const options = ROUTE_OPTIONS.map(({ value, label, fixedDestinationLabel = label }) => ({
        value,
        label: isDestinationFixed ? fixedDestinationLabel : label,
        isDisabled: routeRestriction.values.includes(value),
    }))
        // Few applicants need a correction, so it is omitted rather than explained.
        .filter(({ value, isDisabled }) => value !== "ds5504" || !isDisabled)

    return (
        <Stack gap="sm">
            <Field label={`Route: ${formatPlanRoute(plan)}`} hint={routeRestriction.reason}>
                <SegmentedControl
                    label="Route"
                    options={options}
                    value={route}
                    onChange={onChange}
                />
            </Field>
            {quizRoute === undefined && (
                <Button
                    label="Not sure? Take the quiz"
                    variant="text"
                    icon="signs-post"
                    onPress={onOpenQuiz}
                    style={styles.quizButton}
                />
            )}
            {quizRoute !== undefined && !matchesQuiz && (
                <Notice
                    tone="caution"
                    icon="signs-post"
                    title="The quiz found a different route"
                    message={`Your quiz result: ${formatRoute(quizRoute)}`}
                    action={{ label: "See why", onPress: onOpenQuiz }}
                />
            )}
        </Stack>
    )
}

const styles = StyleSheet.create({
    quizButton: { alignSelf: "flex-start", maxWidth: "100%", marginVertical: -SPACING.sm },
})
