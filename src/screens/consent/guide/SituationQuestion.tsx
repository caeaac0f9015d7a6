import { useState, type ReactElement } from "react"
import { View } from "react-native"
import { Button } from "../../../components/button/Button"
import { ListRow } from "../../../components/cards/ListRow"
import { BottomSheet } from "../../../components/layout/BottomSheet"
import { PageTitle } from "../../../components/layout/PageTitle"
import { Screen } from "../../../components/layout/Screen"
import { ScreenHeader } from "../../../components/layout/ScreenHeader"
import { Section } from "../../../components/layout/Section"
import { Stack } from "../../../components/layout/Stack"
import { Text } from "../../../components/typography/Text"
import { CONSENT_GUIDES, OTHER_CASES, type OtherCase } from "../../../domain/consent/guides"
import type { ConsentSituation } from "../../../domain/consent/situation"
import { FamilyThumbnail, type FamilyThumbnailProps } from "../drawings/FamilyThumbnail"

interface SituationQuestionProps {
    onSelect: (situation: ConsentSituation) => void
}

const OPTIONS: (FamilyThumbnailProps & { situation: ConsentSituation })[] = [
    { situation: "both_attend", variant: "two_parents", badgeIcon: "check" },
    { situation: "other_absent", variant: "absent_parent", badgeIcon: "pen" },
    { situation: "sole_custody", variant: "one_parent", badgeIcon: "gavel" },
    { situation: "unreachable", variant: "absent_parent", badgeIcon: "question" },
]

export function SituationQuestion({ onSelect }: SituationQuestionProps): ReactElement {
    const [openCase, setOpenCase] = useState<OtherCase | null>(null)
    return (
        <Screen header={<ScreenHeader title="Passport consent" />}>
            <Stack gap="sm">
                <PageTitle
                    title="Which describes you?"
                    subtitle="A child under 16 applies in person, with consent from both parents."
                />
                <View>
                    {OPTIONS.map(({ situation, ...thumbnail }) => (
                        <ListRow
                            key={situation}
                            title={CONSENT_GUIDES[situation].answer}
                            detail={CONSENT_GUIDES[situation].title}
                            leading={<FamilyThumbnail {...thumbnail} />}
                            onPress={() => onSelect(situation)}
                        />
                    ))}
                </View>
            </Stack>
            <Section title="Something else?">
                {OTHER_CASES.map((otherCase, index) => (
                    <ListRow
                        key={otherCase.title}
                        title={otherCase.title}
                        hasDivider={index < OTHER_CASES.length - 1}
                        onPress={() => setOpenCase(otherCase)}
                    />
                ))}
            </Section>
            {openCase && (
                <BottomSheet
                    title={openCase.title}
                    onClose={() => setOpenCase(null)}
                    footer={<Button label="Got it" onPress={() => setOpenCase(null)} />}
                >
                    <Stack gap="ms">
                        {openCase.paragraphs.map((paragraph) => (
                            <Text key={paragraph}>{paragraph}</Text>
                        ))}
                    </Stack>
                </BottomSheet>
            )}
        </Screen>
    )
}
