import type { ReactElement } from "react"
import { PageTitle } from "../../components/layout/PageTitle"
import { Screen } from "../../components/layout/Screen"
import { ScreenHeader } from "../../components/layout/ScreenHeader"
import { Stack } from "../../components/layout/Stack"
import type { RootScreenProps } from "../../navigation/routes"
import { ConsentKindCard } from "./ConsentKindCard"

export function ConsentScreen({ navigation, route }: RootScreenProps<"Consent">): ReactElement {
    const { profileId } = route.params
    return (
        <Screen header={<ScreenHeader />}>
            <PageTitle
                title="Minor consent"
                subtitle="There are two kinds, and one doesn’t replace the other. Which do you need?"
            />
            <Stack>
                <ConsentKindCard
                    title="To get a child’s passport"
                    detail={"Under 16, both parents must agree.\nForms DS-3053 and DS-5525."}
                    illustration={{
                        label: "Two parents, a child and a passport",
                        family: "two_parents",
                    }}
                    onPress={() => navigation.navigate("ConsentGuide", {})}
                />
                <ConsentKindCard
                    title="To travel with a child"
                    detail="Going abroad without both parents? Write a consent letter to sign and carry."
                    illustration={{
                        label: "One parent, a child and a signed letter",
                        family: "absent_parent",
                        paper: { title: "Letter", hasSeal: true },
                    }}
                    onPress={() => navigation.navigate("ConsentTemplates", { profileId })}
                />
            </Stack>
        </Screen>
    )
}
