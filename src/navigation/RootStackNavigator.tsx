import { createNativeStackNavigator } from "@react-navigation/native-stack"
import type { ReactElement } from "react"
import { useSetting } from "../hooks/useStoredData"
import { ConsentScreen } from "../screens/consent/ConsentScreen"
import { ConsentGuideScreen } from "../screens/consent/ConsentGuideScreen"
import { ConsentLetterScreen } from "../screens/consent/ConsentLetterScreen"
import { ConsentTemplatesScreen } from "../screens/consent/ConsentTemplatesScreen"
import { ProfileDetailScreen } from "../screens/family/detail/ProfileDetailScreen"
import { ProfileEditorScreen } from "../screens/family/editor/ProfileEditorScreen"
import { AboutScreen } from "../screens/more/AboutScreen"
import { ContactsScreen } from "../screens/more/ContactsScreen"
import { NotificationSettingsScreen } from "../screens/more/NotificationSettingsScreen"
import { PrivacyScreen } from "../screens/more/PrivacyScreen"
import { OnboardingScreen } from "../screens/onboarding/OnboardingScreen"
import { PhotoAlignScreen } from "../screens/photo/align/PhotoAlignScreen"
import { PhotoCaptureScreen } from "../screens/photo/capture/PhotoCaptureScreen"
import { PhotoExportScreen } from "../screens/photo/export/PhotoExportScreen"
import { PhotoReviewScreen } from "../screens/photo/review/PhotoReviewScreen"
import { PhotoGuideScreen } from "../screens/photo/PhotoGuideScreen"
import { ChecklistScreen } from "../screens/prepare/checklist/ChecklistScreen"
import { FeesScreen } from "../screens/prepare/fees/FeesScreen"
import { QuizScreen } from "../screens/prepare/quiz/QuizScreen"
import { QuizResultScreen } from "../screens/prepare/quiz/QuizResultScreen"
import type { RootStackParams } from "./routes"
import { TabNavigator } from "./TabNavigator"
import { useStackOptions } from "./useStackOptions"

const Stack = createNativeStackNavigator<RootStackParams>()

type RootStack = typeof Stack

// Types the result of useNavigation() in every screen.
declare module "@react-navigation/native" {
    interface RootNavigator extends RootStack {}
}

/** These screens have drags that the iOS back swipe would take over. */
const WITHOUT_BACK_SWIPE = { gestureEnabled: false }

export function RootStackNavigator(): ReactElement {
    const isOnboardingDone = useSetting("onboardingDone")
    return (
        <Stack.Navigator screenOptions={useStackOptions()}>
            {isOnboardingDone ? (
                <>
                    <Stack.Screen name="Tabs" component={TabNavigator} />
                    <Stack.Screen name="ProfileEditor" component={ProfileEditorScreen} />
                    <Stack.Screen name="ProfileDetail" component={ProfileDetailScreen} />
                    <Stack.Screen name="Quiz" component={QuizScreen} />
                    <Stack.Screen name="QuizResult" component={QuizResultScreen} />
                    <Stack.Screen name="Fees" component={FeesScreen} />
                    <Stack.Screen name="Checklist" component={ChecklistScreen} />
                    <Stack.Screen name="PhotoGuide" component={PhotoGuideScreen} />
                    <Stack.Screen
                        name="PhotoCapture"
                        component={PhotoCaptureScreen}
                        options={WITHOUT_BACK_SWIPE}
                    />
                    <Stack.Screen
                        name="PhotoAlign"
                        component={PhotoAlignScreen}
                        options={WITHOUT_BACK_SWIPE}
                    />
                    <Stack.Screen name="PhotoReview" component={PhotoReviewScreen} />
                    <Stack.Screen name="PhotoExport" component={PhotoExportScreen} />
                    <Stack.Screen name="Consent" component={ConsentScreen} />
                    <Stack.Screen name="ConsentGuide" component={ConsentGuideScreen} />
                    <Stack.Screen name="ConsentTemplates" component={ConsentTemplatesScreen} />
                    <Stack.Screen name="ConsentLetter" component={ConsentLetterScreen} />
                    <Stack.Screen
                        name="NotificationSettings"
                        component={NotificationSettingsScreen}
                    />
                    <Stack.Screen name="Contacts" component={ContactsScreen} />
                    <Stack.Screen name="Privacy" component={PrivacyScreen} />
                    <Stack.Screen name="About" component={AboutScreen} />
                </>
            ) : (
                <Stack.Screen name="Onboarding" component={OnboardingScreen} />
            )}
        </Stack.Navigator>
    )
}
