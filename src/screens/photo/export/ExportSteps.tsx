import type { ReactElement } from "react"
import { ListRow } from "../../../components/cards/ListRow"
import { Section } from "../../../components/layout/Section"
import type { IconName } from "../../../components/typography/Icon"
import type { ExportFormat } from "./createExportFile"

interface ExportStepsProps {
    format: ExportFormat
}

interface Step {
    icon: IconName
    title: string
    detail: string
}

const ORDER_STEPS: Step[] = [
    { icon: "print", title: "Order a 4×6 print", detail: "On matte or glossy photo paper" },
    {
        icon: "wand-magic-sparkles",
        title: "Turn off auto-correct",
        detail: "No enhancing, borders or zoom",
    },
]

const STEPS: Record<ExportFormat, Step[]> = {
    two_copies: [
        ...ORDER_STEPS,
        {
            icon: "ruler",
            title: "Measure before cutting",
            detail: "Check that the ruler is 2 inches, then cut along the marks",
        },
    ],
    six_copies: [
        ...ORDER_STEPS,
        {
            icon: "ruler",
            title: "Measure before cutting",
            detail: "Cut only the photos that are a full 2 × 2 in",
        },
    ],
    online: [
        {
            icon: "cloud-arrow-up",
            title: "Upload this file as it is",
            detail: "The renewal site crops it for you",
        },
        {
            icon: "wand-magic-sparkles",
            title: "Don’t edit it",
            detail: "Filters and retouching aren’t allowed",
        },
        {
            icon: "comment-slash",
            title: "Don’t text it to yourself",
            detail: "Messaging apps lower the quality",
        },
    ],
}

export function ExportSteps({ format }: ExportStepsProps): ReactElement {
    return (
        <Section title={format === "online" ? "How to upload it" : "How to order it"}>
            {STEPS[format].map((step, index, steps) => (
                <ListRow key={step.title} {...step} hasDivider={index < steps.length - 1} />
            ))}
        </Section>
    )
}
