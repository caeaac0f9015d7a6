import { LETTER_CAPTIONS, type Letter, type LetterSigner } from "./letter"

const WRITING_LINE = "_".repeat(24)

function formatWritingLine(caption: string): string {
    return `${caption}: ${WRITING_LINE}`
}

function formatSigner({ name, phone }: LetterSigner): string {
    return [
        formatWritingLine(LETTER_CAPTIONS.signature),
        formatWritingLine(LETTER_CAPTIONS.signatureDate),
        name.text,
        LETTER_CAPTIONS.signerRole,
        phone.text,
    ].join("\n")
}

export function formatLetterText({ heading, paragraphs, signers }: Letter): string {
    const notaryLines = LETTER_CAPTIONS.notaryRows.flat().map(formatWritingLine)
    return [
        heading,
        ...paragraphs.map((segments) => segments.map(({ text }) => text).join("")),
        ...signers.map(formatSigner),
        [LETTER_CAPTIONS.notaryHeading, ...notaryLines].join("\n"),
    ].join("\n\n")
}
