import type { IconName } from "../../../components/typography/Icon"
import type { AnswerValue, QuestionId, QuizAnswers } from "../../../domain/quizAnswers"
import { isAnswerPossible } from "../../../domain/quizFlow"

interface Option<Id extends QuestionId> {
    value: AnswerValue<Id>
    icon: IconName
    title: string
    detail?: string
    /** Replaces `title` in a compact control and in the summary of answers. */
    shortTitle?: string
}

interface Question<Id extends QuestionId> {
    title: string
    shortTitle: string
    help: string
    options: Option<Id>[]
}

export const QUESTIONS: { [Id in QuestionId]: Question<Id> } = {
    passportCondition: {
        title: "Do you have the last passport?",
        shortTitle: "Last passport",
        help: "Bends and fanned pages are normal wear.",
        options: [
            {
                value: "intact",
                icon: "passport",
                title: "I have it, and it’s fine",
                detail: "Normal wear only",
                shortTitle: "In good shape",
            },
            {
                value: "damaged",
                icon: "droplet",
                title: "It’s damaged",
                detail: "Water, tears, marks or lost pages",
                shortTitle: "Damaged",
            },
            {
                value: "lost_or_stolen",
                icon: "circle-question",
                title: "It was lost or stolen",
                detail: "Or it was ever reported missing",
                shortTitle: "Lost or stolen",
            },
            {
                value: "limited_validity",
                icon: "hourglass-half",
                title: "It’s a short-term passport",
                detail: "Not issued for a full 5 or 10 years",
                shortTitle: "Short-term",
            },
            {
                value: "none",
                icon: "star",
                title: "This is a first passport",
                detail: "There’s no earlier U.S. passport",
                shortTitle: "Never had one",
            },
        ],
    },
    dataChange: {
        title: "Does anything in it need to change?",
        shortTitle: "Name change or error",
        help: "Check the name and details on the photo page.",
        options: [
            { value: "none", icon: "thumbs-up", title: "No, it’s all correct", shortTitle: "None" },
            {
                value: "name_documented",
                icon: "file-signature",
                title: "New name, with a document",
                detail: "A marriage certificate or court order",
                shortTitle: "New name, with proof",
            },
            {
                value: "name_undocumented",
                icon: "signature",
                title: "New name, no document",
                detail: "No certificate or court order shows it",
                shortTitle: "New name, no proof",
            },
            {
                value: "printing_error",
                icon: "spell-check",
                title: "It has a printing error",
                detail: "Such as a misspelling or a wrong date",
                shortTitle: "Printing error",
            },
        ],
    },
    ageAtIssue: {
        title: "At what age was it issued?",
        shortTitle: "Age at issue",
        help: "Compare the issue date with the date of birth.",
        options: [
            {
                value: "16_or_older",
                icon: "person",
                title: "Issued at 16 or older",
                detail: "Valid for 10 years",
                shortTitle: "16 or older",
            },
            {
                value: "under_16",
                icon: "child-reaching",
                title: "Issued under 16",
                detail: "Valid for 5 years",
                shortTitle: "Under 16",
            },
        ],
    },
    issuePeriod: {
        title: "When was it issued?",
        shortTitle: "Issued",
        help: "The issue date is on the photo page.",
        options: [
            { value: "under_1_year", icon: "calendar-day", title: "Less than a year ago" },
            { value: "1_to_15_years", icon: "calendar-days", title: "1 to 14 years ago" },
            { value: "15_years_or_more", icon: "clock-rotate-left", title: "15 or more years ago" },
        ],
    },
    currentAge: {
        title: "How old is the applicant now?",
        shortTitle: "Age now",
        help: "Online renewal starts at 25.",
        options: [
            { value: "under_16", icon: "child-reaching", title: "Under 16" },
            { value: "16_to_17", icon: "graduation-cap", title: "16 or 17" },
            { value: "18_to_24", icon: "user", title: "18 to 24" },
            { value: "25_or_older", icon: "user-check", title: "25 or older", shortTitle: "25+" },
        ],
    },
    expiryPeriod: {
        title: "When does it expire?",
        shortTitle: "Expiry",
        help: "The expiration date is on the photo page.",
        options: [
            { value: "over_1_year_ahead", icon: "hourglass-start", title: "In more than a year" },
            { value: "within_1_year", icon: "hourglass-half", title: "Within a year" },
            {
                value: "expired_under_5_years",
                icon: "hourglass-end",
                title: "It expired under 5 years ago",
                shortTitle: "Under 5 years ago",
            },
            {
                value: "expired_5_years_or_more",
                icon: "clock-rotate-left",
                title: "It expired 5 or more years ago",
                shortTitle: "5 or more years ago",
            },
        ],
    },
    residence: {
        title: "Where does the applicant live?",
        shortTitle: "Home",
        help: "People abroad apply through a U.S. embassy.",
        options: [
            {
                value: "us",
                icon: "house",
                title: "In the U.S.",
                detail: "A state, DC or a territory",
            },
            { value: "abroad", icon: "earth-americas", title: "Abroad", detail: "Canada included" },
        ],
    },
    travelWindow: {
        title: "When is the next trip abroad?",
        shortTitle: "Next trip abroad",
        help: "The old passport can’t be used while you wait.",
        options: [
            {
                value: "under_3_weeks",
                icon: "plane-departure",
                title: "In under 3 weeks",
                shortTitle: "Under 3 weeks",
            },
            {
                value: "3_to_6_weeks",
                icon: "suitcase-rolling",
                title: "In 3 to 6 weeks",
                shortTitle: "3 to 6 weeks",
            },
            {
                value: "6_to_10_weeks",
                icon: "calendar-days",
                title: "In 6 to 10 weeks",
                shortTitle: "6 to 10 weeks",
            },
            {
                value: "none",
                icon: "mug-hot",
                title: "Later, or no trip planned",
                shortTitle: "Later or none",
            },
        ],
    },
}

/** Omits the options that contradict `answers`. */
export function listOptions(id: QuestionId, answers: QuizAnswers): Option<QuestionId>[] {
    const { options }: Question<QuestionId> = QUESTIONS[id]
    return options.filter(({ value }) => isAnswerPossible(id, value, answers))
}

/** Returns undefined for an unanswered question. */
export function formatAnswer(id: QuestionId, answers: QuizAnswers): string | undefined {
    const { options }: Question<QuestionId> = QUESTIONS[id]
    const option = options.find(({ value }) => value === answers[id])
    return option?.shortTitle ?? option?.title
}
