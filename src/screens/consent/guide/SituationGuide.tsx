import type { ReactElement } from "react"
import { Button } from "../../../components/button/Button"
import { CopyRow } from "../../../components/cards/CopyRow"
import { Notice } from "../../../components/feedback/Notice"
import { Row } from "../../../components/layout/Row"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { Section } from "../../../components/layout/Section"
import { Stack } from "../../../components/layout/Stack"
import { Icon } from "../../../components/typography/Icon"
import { Text } from "../../../components/typography/Text"
import { useServices } from "../../../context/ServicesContext"
import { useToast } from "../../../context/ToastContext"
import contacts from "../../../data/contacts.json"
import { CONSENT_GUIDES, formatGuideText } from "../../../domain/consent/guides"
import type { ConsentSituation } from "../../../domain/consent/situation"
import { ConsentIllustration, type ConsentIllustrationProps } from "../drawings/ConsentIllustration"
import { GuideSteps } from "./GuideSteps"

interface SituationGuideProps {
    situation: ConsentSituation
}

const ILLUSTRATIONS: Record<ConsentSituation, ConsentIllustrationProps> = {
    both_attend: { label: "Two parents, a child and a passport", family: "two_parents" },
    other_absent: {
        label: "One parent and a child, with a notarized form DS-3053",
        family: "absent_parent",
        paper: { title: "DS-3053", hasSeal: true },
    },
    sole_custody: {
        label: "One parent and a child, with a certified document",
        family: "one_parent",
        paper: { title: "Certified", hasSeal: true },
    },
    unreachable: {
        label: "One parent and a child, with a signed form DS-5525",
        family: "absent_parent",
        paper: { title: "DS-5525", hasSeal: false },
    },
}

export function SituationGuide({ situation }: SituationGuideProps): ReactElement {
    const { sharing } = useServices()
    const showToast = useToast()
    const guide = CONSENT_GUIDES[situation]

    function shareSteps(): void {
        sharing
            .shareText(formatGuideText(guide))
            .catch(() => showToast("Couldn’t open sharing. Try again.", "error"))
    }

    return (
        <Screen
            header={<ScreenHeader title="Passport consent" />}
            footer={<Button label="Share these steps" icon="share-nodes" onPress={shareSteps} />}
        >
            <Stack>
                <ConsentIllustration {...ILLUSTRATIONS[situation]} />
                <Stack gap="xs">
                    <Text variant="heading" role="heading">
                        {guide.title}
                    </Text>
                    <Text color="secondaryText">{guide.summary}</Text>
                </Stack>
                {guide.caution && (
                    <Notice tone="caution" icon="triangle-exclamation" {...guide.caution} />
                )}
            </Stack>
            {guide.acceptedProofs && (
                <Section title="Bring one of these">
                    <Stack gap="ms">
                        {guide.acceptedProofs.map((proof) => (
                            <Row key={proof} gap="ms" align="flex-start">
                                <Icon name="file-lines" />
                                <Stack fill>
                                    <Text>{proof}</Text>
                                </Stack>
                            </Row>
                        ))}
                    </Stack>
                </Section>
            )}
            <Section title="Steps">
                <GuideSteps steps={guide.steps} />
            </Section>
            <CopyRow
                address={contacts.officialSite}
                detail="Has the forms and current rules. This guide isn’t legal advice."
                hasDivider={false}
            />
        </Screen>
    )
}
