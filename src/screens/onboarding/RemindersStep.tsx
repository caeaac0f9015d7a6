import type { ReactElement } from "react"
import { StyleSheet } from "react-native"
import { Card } from "../../components/cards/Card"
import { BrandMark } from "../../components/feedback/BrandMark"
import { Row } from "../../components/layout/Row"
import { Stack } from "../../components/layout/Stack"
import { Text } from "../../components/typography/Text"
import { addCalendarMonths } from "../../domain/dates"
import { MONTHS_PER_YEAR } from "../../domain/expiry"
import { getReminderContent } from "../../domain/reminders"
import { useToday } from "../../hooks/useClock"
import { ReminderIllustration } from "./ReminderIllustration"
import { StepIntroduction } from "./StepIntroduction"

const MARK_SIZE = 40

export function RemindersStep(): ReactElement {
    const exampleContent = getReminderContent(addCalendarMonths(useToday(), MONTHS_PER_YEAR))
    return (
        <>
            <StepIntroduction
                illustration={<ReminderIllustration />}
                title="Hear about it in time"
                message="Many countries want six months left on a passport, so reminders start a year ahead."
            />
            <Stack gap="sm">
                <Card>
                    <Row gap="ms">
                        <Stack style={styles.mark}>
                            <BrandMark size={MARK_SIZE} />
                        </Stack>
                        <Stack gap="xxs" fill>
                            <Text variant="detailStrong">{exampleContent.title}</Text>
                            <Text variant="detail">{exampleContent.body}</Text>
                        </Stack>
                    </Row>
                </Card>
                <Text variant="caption" color="secondaryText" align="center">
                    An example. Reminders never show a name or number.
                </Text>
            </Stack>
        </>
    )
}

const styles = StyleSheet.create({
    mark: { width: MARK_SIZE },
})
