import type { ReactElement } from "react"
import { View } from "react-native"
import { ListRow } from "../../components/cards/ListRow"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import { Section } from "../../components/layout/Section"
import { Stack } from "../../components/layout/Stack"
import { CONSENT_TEMPLATES, type ConsentTemplate } from "../../domain/consent/templates"
import type { RootScreenProps } from "../../navigation/routes"
import { FamilyThumbnail, type FamilyThumbnailProps } from "./drawings/FamilyThumbnail"

const THUMBNAILS: Record<ConsentTemplate["companion"], FamilyThumbnailProps> = {
    parent: { variant: "absent_parent", badgeIcon: "plane" },
    other_adult: { variant: "other_adult", badgeIcon: "plane" },
    any_adult: { variant: "one_parent", badgeIcon: "car" },
}

export function ConsentTemplatesScreen({
    navigation,
    route,
}: RootScreenProps<"ConsentTemplates">): ReactElement {
    const { profileId } = route.params
    return (
        <Screen header={<ScreenHeader title="Travel letter" />}>
            <Stack gap="sm">
                <PageTitle
                    title="How is the child traveling?"
                    subtitle="A consent letter is strongly recommended, and some countries require it."
                />
                <View>
                    {CONSENT_TEMPLATES.map(({ id, title, summary, companion }) => (
                        <ListRow
                            key={id}
                            title={title}
                            detail={summary}
                            leading={<FamilyThumbnail {...THUMBNAILS[companion]} />}
                            onPress={() =>
                                navigation.navigate("ConsentLetter", { templateId: id, profileId })
                            }
                        />
                    ))}
                </View>
            </Stack>
            <Section title="Good to know">
                <ListRow
                    icon="gavel"
                    title="Sole custody, or no other parent?"
                    detail="Skip the letter. Carry the custody order, one-parent birth certificate or death certificate."
                    hasDivider={false}
                />
                <ListRow
                    icon="earth-americas"
                    title="Check the country’s rules"
                    detail="Peru, El Salvador, Honduras and others may require their own form or notary."
                    hasDivider={false}
                />
            </Section>
        </Screen>
    )
}
