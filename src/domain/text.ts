/** Returns, for example, "1 month" or "8 months". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
    return `${count} ${count === 1 ? singular : plural}`
}

/** Lowercases `text`, removes accents, periods and apostrophes, and separates words by one space. */
export function normalizeSearchText(text: string): string {
    return text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[\u0300-\u036f.'’‘`ʻʼ]/g, "")
        .replace(/[^\p{L}\p{N}]+/gu, " ")
        .trim()
}
