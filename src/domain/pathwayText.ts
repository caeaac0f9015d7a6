import contacts from "../data/contacts.json"
import processingTimes from "../data/processingTimes.json"
import { isFreeCorrection } from "./fees"
import type { PathwayNotice, PathwayReason } from "./pathway"
import { formatWorstCase } from "./processingTime"
import type { QuizResult } from "./quizSession"
import { ROUTE_LABELS } from "./route"
import { getSubmissionMethod } from "./submission"

export const REASON_TEXT: Record<PathwayReason, string> = {
    first_passport: "A first passport is always applied for in person.",
    damaged: "A damaged passport can’t be renewed.",
    lost_or_stolen: "A lost or stolen passport can’t be renewed.",
    limited_validity: "The last passport was issued for a limited time.",
    applicant_under_16: "Children under 16 apply in person every time.",
    issued_under_16: "The last passport was issued under age 16, so it can’t be renewed.",
    issued_15_years_ago: "The last passport was issued 15 or more years ago.",
    name_undocumented: "The name changed without a legal document.",
    printing_error: "An error in a valid passport is corrected for free, at any age.",
    recent_name_change: "A name change in a passport’s first year has no application fee.",
    renewable: "The passport is undamaged and was issued at 16 or older, under 15 years ago.",
    online_eligible: "Age, expiry date, residence and travel plans all allow online renewal.",
    online_data_change: "Names and other details can’t be changed online.",
    online_under_25: "Online renewal is for ages 25 and up.",
    online_too_early: "Online renewal opens one year before expiry.",
    online_too_late: "Online renewal closes 5 years after expiry.",
    online_abroad: "Online renewal is only for people in the U.S.",
    online_travel: "Online renewal needs 6 weeks without travel abroad.",
}

/** Non-breaking hyphens keep the number on one line. */
const PHONE_NUMBER = contacts.phones.passportCenter.displayNumber.replace(/-/g, "\u2011")

/** The notices that are plain text. The others have a card with contacts. */
export type TextNotice = Exclude<PathwayNotice, "abroad" | "urgent_travel">

export function getNoticeText(
    notice: TextNotice,
    { route, answers }: QuizResult,
): { title: string; message: string } {
    const isAboutSpeed = notice === "expedite_needed" || notice === "routine_may_be_late"
    if (isAboutSpeed && isFreeCorrection(route, answers)) {
        return {
            title: "The correction may miss the trip",
            message: `There’s no expedite fee for an error. Call ${PHONE_NUMBER} about your travel date before you mail it.`,
        }
    }

    const routineTime = formatWorstCase({ route, speed: "standard", fastReturn: false })
    const fastestTime = formatWorstCase({ route: "ds82", speed: "expedited", fastReturn: true })
    const texts = {
        urgent_travel_abroad: {
            title: "Contact the embassy today",
            message: "Give them the travel date, and don’t mail the passport before they answer.",
        },
        expedite_needed: {
            title: "Even expedited service may be too late",
            message: `With 1-3 day delivery it can take ${fastestTime}. If the trip is sooner, try for a passport agency appointment within ${processingTimes.agencyAppointmentDays} days of travel. Already applied? Call ${PHONE_NUMBER}.`,
        },
        routine_may_be_late: {
            title: "Routine service may miss the trip",
            message: `It can take ${routineTime} in all. ${route === "opr" ? "By mail, expedited" : "Expedited"} service with 1-3 day delivery takes up to ${fastestTime}.`,
        },
        report_lost_passport: {
            title: "Report it lost or stolen",
            message:
                "Unless it has expired, report it online, on Form DS-64 or with this application. It stays invalid even if it turns up.",
        },
        ds5504_may_be_free: {
            title: "A replacement may be free",
            message:
                "If you paid the full fee and it was limited to 2 years or less, Form DS-5504 may replace it, but not after repeated loss or damage. Follow the notice that came with it.",
        },
        online_cancels_passport: {
            title: "Submitting cancels the old passport",
            message: "You keep it, but can’t travel on it from that moment.",
        },
        parental_consent: {
            title: "Both parents must consent",
            message: "The child attends with both parents, or you bring a consent form.",
        },
        parental_awareness: {
            title: "One parent must know",
            message:
                "At 16 or 17, a parent can come along, pay by check, or sign a note and add a copy of their ID.",
        },
        unused_validity_lost: {
            title: "There’s over a year left",
            message: "You can renew now, but the unused time isn’t added to the new passport.",
        },
    }
    return texts[notice]
}

export function getHeadline(result: QuizResult): { title: string; summary: string } {
    const { title } = ROUTE_LABELS[result.route]
    const headlines = {
        online: { title, summary: "No appointment, and nothing to mail." },
        mail: { title, summary: "No appointment. You mail it yourself." },
        facility: { title, summary: "At a post office or another acceptance facility." },
        agency: {
            title: "Go to a passport agency",
            summary: "The trip is under 3 weeks away.",
        },
        embassy: {
            title: "Apply through your embassy",
            summary: "Applications from abroad start there.",
        },
    }
    return headlines[getSubmissionMethod(result.route, result.answers)]
}
