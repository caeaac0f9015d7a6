import contacts from "../../data/contacts.json"
import type { ConsentSituation } from "./situation"

export interface GuideStep {
    title: string
    detail: string
}

/** How the parents of a child under 16 consent to a passport in one situation. */
interface ConsentGuide {
    /** The answer to "Which describes you?". */
    answer: string
    /** The paper that the situation needs. */
    title: string
    summary: string
    /** Documents of which any one is sufficient. */
    acceptedProofs?: string[]
    steps: GuideStep[]
    caution?: { title: string; message: string }
}

function createApplicationStep(consentPapers: string): GuideStep {
    return {
        title: "Apply in person with your child",
        detail: `Hand in ${consentPapers} with the application (DS-11). Bring your photo ID, a copy of both sides, and proof that you’re the parent.`,
    }
}

export const CONSENT_GUIDES: Record<ConsentSituation, ConsentGuide> = {
    both_attend: {
        answer: "We can both attend",
        title: "No extra form",
        summary: "You both give consent in person when your child applies.",
        steps: [
            {
                title: "Copy both photo IDs",
                detail: "Each parent brings their ID and a photocopy of its front and back.",
            },
            {
                title: "Prove that you’re the parents",
                detail: "Bring a paper that names you both, such as the child’s certified birth certificate.",
            },
            {
                title: "Go together, with your child",
                detail: "Leave the application (DS-11) unsigned until the agent asks you to sign.",
            },
        ],
    },
    other_absent: {
        answer: "The other parent agrees but can’t attend",
        title: "Consent form DS-3053",
        summary: "The absent parent signs this form in front of a notary.",
        steps: [
            {
                title: "They fill in form DS-3053",
                detail: "It needs the child’s full name and date of birth. They don’t sign it yet.",
            },
            {
                title: "They sign in front of a notary",
                detail: "Their date and the notary’s must match. In some countries, only a U.S. embassy or consulate can notarize it.",
            },
            {
                title: "They copy their photo ID",
                detail: "Front and back of the same ID they showed the notary.",
            },
            createApplicationStep("the form and that ID copy"),
        ],
        caution: {
            title: "It’s good for 90 days",
            message: "Apply within 90 days of the notary’s date, or you’ll need a new form.",
        },
    },
    sole_custody: {
        answer: "I have sole custody or I’m the only parent",
        title: "Proof of sole authority",
        summary: "With the right paper, only you need to consent.",
        acceptedProofs: [
            "A court order giving you sole custody or permission to apply",
            "A certified birth certificate or adoption decree naming only you",
            "The other parent’s certified death certificate",
            "A court’s declaration that the other parent is incompetent",
        ],
        steps: [
            {
                title: "Check your paper",
                detail: "A court order that restricts your child’s travel may not be enough.",
            },
            createApplicationStep("that paper"),
        ],
    },
    unreachable: {
        answer: "I can’t reach the other parent",
        title: "Your statement, DS-5525",
        summary: "For shared custody, when there’s no way to contact the other parent.",
        steps: [
            {
                title: "Fill in form DS-5525",
                detail: "Explain in detail why they can’t be reached. Your statement is made under penalty of perjury.",
            },
            {
                title: "Gather any court papers",
                detail: "You may be asked for a custody, incarceration or restraining order.",
            },
            createApplicationStep("the form"),
            {
                title: "Wait for the decision",
                detail: "The form doesn’t guarantee a passport. The State Department decides.",
            },
        ],
        caution: {
            title: "Not for a parent who says no",
            message:
                "If they refuse, you need a court order that gives you sole custody or permission to apply.",
        },
    },
}

export interface OtherCase {
    title: string
    paragraphs: string[]
}

export const OTHER_CASES: OtherCase[] = [
    {
        title: "The other parent says no",
        paragraphs: [
            "DS-5525 isn’t for a parent who says no. No form gets around a refusal.",
            "You need their consent, or a court order that gives you sole custody or permission to apply.",
        ],
    },
    {
        title: "Neither parent can attend",
        paragraphs: [
            "The adult who takes your child brings a notarized DS-3053 from each parent, with a copy of both sides of each parent’s ID.",
            "With sole custody, one form and your proof of custody are enough.",
        ],
    },
    {
        title: "My child is 16 or 17",
        paragraphs: [
            "They only need to show that one parent knows. You can attend and sign, or send a signed note with a copy of your ID.",
            "The State Department may still ask for a notarized DS-3053.",
        ],
    },
]

export function formatGuideText({
    title,
    summary,
    acceptedProofs,
    steps,
    caution,
}: ConsentGuide): string {
    const proofLines = acceptedProofs?.map((proof) => `- ${proof}`)
    return [
        `Consent for a child’s passport: ${title}\n${summary}`,
        proofLines && ["Bring one of these:", ...proofLines].join("\n"),
        ...steps.map((step, index) => `${index + 1}. ${step.title}\n${step.detail}`),
        caution && `${caution.title}\n${caution.message}`,
        `Forms and current rules: ${contacts.officialSite}`,
    ]
        .filter((block) => block !== undefined)
        .join("\n\n")
}
