import type { NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"
import type { ConsentSituation } from "../domain/consent/situation"
import type { FeeChoices } from "../domain/feeCalculation"
import type { AlignSource, PhotoMode } from "../domain/photo/source"
import type { QuizAnswers } from "../domain/quizAnswers"

export type DirectoryStackParams = {
    Countries: undefined
    CountryDetail: { iso2: string }
}

export type TabParams = {
    Family: undefined
    Prepare: undefined
    Photo: undefined
    Directory: NavigatorScreenParams<DirectoryStackParams> | undefined
    More: undefined
}

/** An absent `profileId` means that the screen works for no one in particular. */
export type RootStackParams = {
    Onboarding: undefined
    Tabs: NavigatorScreenParams<TabParams> | undefined
    ProfileEditor: { profileId?: string }
    ProfileDetail: { profileId: string }
    Quiz: {
        profileId?: string
        travelWindow?: QuizAnswers["travelWindow"]
        tripChoices?: FeeChoices
    }
    QuizResult: { profileId?: string; answers: QuizAnswers; tripChoices?: FeeChoices }
    Fees: { profileId?: string }
    Checklist: { profileId?: string }
    PhotoGuide: { profileId?: string }
    PhotoCapture: { profileId?: string; mode?: PhotoMode }
    PhotoAlign: AlignSource
    PhotoReview: { draftId: string }
    PhotoExport: { draftId: string }
    Consent: { profileId?: string }
    ConsentGuide: { situation?: ConsentSituation }
    ConsentTemplates: { profileId?: string }
    ConsentLetter: { templateId: string; profileId?: string }
    NotificationSettings: undefined
    Contacts: undefined
    Privacy: undefined
    About: undefined
}

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
    RootStackParams,
    Name
>
export type DirectoryScreenProps<Name extends keyof DirectoryStackParams> = NativeStackScreenProps<
    DirectoryStackParams,
    Name
>
