import type { ReactElement } from "react"
import { ProgressBar } from "../../../components/feedback/ProgressBar"
import { Row } from "../../../components/layout/Row"
import { Section } from "../../../components/layout/Section"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { isFreeCorrection } from "../../../domain/fees"
import {
    formatProcessingTime,
    formatWorstCase,
    getWorstCaseDays,
} from "../../../domain/processingTime"
import type { QuizResult } from "../../../domain/quizSession"
import type { ServiceSpeed } from "../../../domain/route"

interface WaitTimesProps {
    result: QuizResult
}

const SPEED_LABELS: Record<ServiceSpeed, string> = { standard: "Routine", expedited: "Expedited" }
const LONGEST_WAIT_DAYS = getWorstCaseDays({ route: "ds82", speed: "standard", fastReturn: false })

export function WaitTimes({ result: { route, answers } }: WaitTimesProps): ReactElement {
    const isRoutineOnly = route === "opr" || isFreeCorrection(route, answers)
    const speeds: ServiceSpeed[] = isRoutineOnly ? ["standard"] : ["standard", "expedited"]
    return (
        <Section title="How long it takes">
            <Stack>
                {speeds.map((speed) => {
                    const service = { route, speed, fastReturn: false }
                    return (
                        <Stack key={speed} accessible gap="xs">
                            <Row justify="space-between" gap="xs" wrap>
                                <Text>{SPEED_LABELS[speed]}</Text>
                                <Text variant="bodyStrong">{`Up to ${formatWorstCase(service)}`}</Text>
                            </Row>
                            <ProgressBar
                                fraction={getWorstCaseDays(service) / LONGEST_WAIT_DAYS}
                                tone={speed === "expedited" ? "success" : "primary"}
                            />
                            <Text variant="caption" color="secondaryText">
                                {`${formatProcessingTime(speed)} of processing, plus mailing`}
                            </Text>
                        </Stack>
                    )
                })}
            </Stack>
        </Section>
    )
}
