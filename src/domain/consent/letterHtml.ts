import { PAGE_MARGIN_POINTS } from "../../config/print"
import { LETTER_CAPTIONS, type Letter, type LetterSegment, type LetterSigner } from "./letter"

// The page sets no size, so it fits both U.S. Letter and A4.
const STYLE_SHEET = `
@page { margin: ${PAGE_MARGIN_POINTS}pt; }
body { margin: 0; color: #000; font: 11pt/1.45 Georgia, "Times New Roman", serif; overflow-wrap: anywhere; -webkit-text-size-adjust: 100%; }
h1 { margin: 0 0 20pt; padding-bottom: 10pt; border-bottom: 1.5pt solid; font-size: 16pt; text-align: center; }
h2 { margin: 0; font-size: 9pt; letter-spacing: 1pt; text-transform: uppercase; }
p { margin: 0 0 9pt; }
section { break-inside: avoid; }
.row { display: flex; gap: 20pt; }
.row > * { flex: 2; min-width: 0; }
.row > :first-child { flex: 3; }
.line { margin-top: 26pt; padding-top: 2pt; border-top: 0.75pt solid; font-size: 8.5pt; }
.signer .line { margin-top: 32pt; }
.signer p { margin: 3pt 0 0; }
.notary { display: flex; gap: 20pt; margin-top: 24pt; padding: 12pt 14pt; border: 0.75pt solid; }
.certificate { flex: 1; }
.seal { width: 160pt; padding-left: 8pt; border-left: 0.75pt dashed #555; font-size: 8.5pt; }
`

function escapeHtml(text: string): string {
    return text.replace(/&/g, "&amp;").replace(/</g, "&lt;").replace(/>/g, "&gt;")
}

/** `bdi` keeps a right-to-left name from reordering the words around it. */
function renderSegment({ kind, text }: LetterSegment): string {
    return kind === "text" ? escapeHtml(text) : `<strong><bdi>${escapeHtml(text)}</bdi></strong>`
}

function renderWritingLines(captions: string[]): string {
    const lines = captions.map((caption) => `<div class="line">${caption}</div>`)
    return `<div class="row">${lines.join("")}</div>`
}

function renderSigner({ name, phone }: LetterSigner): string {
    return `<section class="signer">
${renderWritingLines([LETTER_CAPTIONS.signature, LETTER_CAPTIONS.signatureDate])}
<p>${renderSegment(name)}<br>${LETTER_CAPTIONS.signerRole}, ${renderSegment(phone)}</p>
</section>`
}

/** Returns a complete document that loads no external resource. */
export function renderLetterHtml({ heading, paragraphs, signers }: Letter): string {
    return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(heading)}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<h1>${escapeHtml(heading)}</h1>
${paragraphs.map((segments) => `<p>${segments.map(renderSegment).join("")}</p>`).join("\n")}
${signers.map(renderSigner).join("\n")}
<section class="notary">
<div class="certificate">
<h2>${LETTER_CAPTIONS.notaryHeading}</h2>
${LETTER_CAPTIONS.notaryRows.map(renderWritingLines).join("\n")}
</div>
<div class="seal">${LETTER_CAPTIONS.notarySeal}</div>
</section>
</body>
</html>`
}
