import type { IconName } from "../../../components/typography/Icon"
import type { CheckPart } from "../../../domain/check"

interface CheckPartCopy {
    title: string
    icon: IconName
    tip: string
    /** Shown on the check while the part is empty. */
    placeholder?: string
}

export const CHECK_PARTS: Record<CheckPart, CheckPartCopy> = {
    date: {
        title: "Date",
        icon: "calendar-day",
        tip: "Use the day you write it: month, day, year.",
    },
    payee: { title: "Payee", icon: "landmark", tip: "Write the name in full, exactly as shown." },
    figures: {
        title: "Amount in figures",
        icon: "dollar-sign",
        tip: "One amount covers the passport and its options. Include the cents.",
    },
    words: {
        title: "Amount in words",
        icon: "pen",
        tip: "Start at the far left. Draw a line through the space that remains.",
    },
    memo: {
        title: "Memo",
        icon: "user",
        tip: "The applicant’s full name and date of birth. For a child, use the child’s.",
        placeholder: "name, birth date",
    },
    signature: {
        title: "Signature",
        icon: "signature",
        tip: "Whoever holds the bank account signs here.",
        placeholder: "sign here",
    },
}
