import type { ReactElement } from "react"
import { ProgressRing } from "../../../components/feedback/ProgressRing"
import { Row } from "../../../components/layout/Row"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { formatPlanRoute, type ApplicationPlan } from "../../../domain/applicationPlan"
import type { Checklist } from "../../../domain/checklist/checklist"
import { SUBMISSION_COPY } from "./submissionCopy"

interface ChecklistHeadingProps {
    plan: ApplicationPlan
    checklist: Checklist
}

export function ChecklistHeading({ plan, checklist }: ChecklistHeadingProps): ReactElement {
    const { items, doneCount, isReady } = checklist
    return (
        <Row gap="md">
            <ProgressRing
                fraction={doneCount / items.length}
                size={64}
                tone={isReady ? "success" : "primary"}
            >
                {isReady ? (
                    <Icon name="check" size={24} color="success" />
                ) : (
                    <Text variant="bodyStrong" allowFontScaling={false}>
                        {doneCount}/{items.length}
                    </Text>
                )}
            </ProgressRing>
            <Stack gap="xxs" fill>
                <Text variant="heading" role="heading" maxFontSizeMultiplier={1.5}>
                    {SUBMISSION_COPY[plan.submission].checklistTitle}
                </Text>
                <Text variant="detail" color="secondaryText">
                    {/* Any other route is named by the picker below. */}
                    {plan.routeSource === "quiz" && `${formatPlanRoute(plan)}\n`}
                    {`${doneCount} of ${items.length} ready`}
                </Text>
            </Stack>
        </Row>
    )
}
