import type { SubmissionMethod } from "../../../domain/submission"

interface SubmissionCopy {
    checklistTitle: string
    readyTitle: string
    destinationTitle: string
}

export const SUBMISSION_COPY: Record<SubmissionMethod, SubmissionCopy> = {
    mail: {
        checklistTitle: "Pack the envelope",
        readyTitle: "Ready to mail",
        destinationTitle: "Mail it to",
    },
    online: {
        checklistTitle: "Have these at hand",
        readyTitle: "Ready to renew online",
        destinationTitle: "Where to go",
    },
    facility: {
        checklistTitle: "Bring these with you",
        readyTitle: "Ready for your appointment",
        destinationTitle: "At the appointment",
    },
    agency: {
        checklistTitle: "Bring these with you",
        readyTitle: "Ready for the agency",
        destinationTitle: "Whom to contact",
    },
    embassy: {
        checklistTitle: "Gather these papers",
        readyTitle: "Ready for the embassy",
        destinationTitle: "Whom to contact",
    },
}
