const CENTS_PER_DOLLAR = 100
const MAX_AMOUNT_CENTS = 99_999_999
const UNIT_WORDS = (
    "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen " +
    "fifteen sixteen seventeen eighteen nineteen"
).split(" ")
const TENS_WORDS = "zero ten twenty thirty forty fifty sixty seventy eighty ninety".split(" ")

function spellInteger(value: number): string {
    if (value < UNIT_WORDS.length) return `${UNIT_WORDS[value]}`
    if (value < 100)
        return appendRemainder(`${TENS_WORDS[Math.floor(value / 10)]}`, "-", value % 10)
    const [scale, scaleWord] = value < 1000 ? [100, "hundred"] : [1000, "thousand"]
    const leadingWords = `${spellInteger(Math.floor(value / scale))} ${scaleWord}`
    return appendRemainder(leadingWords, " ", value % scale)
}

function appendRemainder(words: string, separator: string, remainder: number): string {
    return remainder === 0 ? words : `${words}${separator}${spellInteger(remainder)}`
}

function splitAmount(amountCents: number): { dollars: number; centsText: string } {
    if (!Number.isInteger(amountCents) || amountCents < 0 || amountCents > MAX_AMOUNT_CENTS) {
        throw new RangeError(
            `amountCents must be an integer from 0 to ${MAX_AMOUNT_CENTS}, received ${amountCents}`,
        )
    }
    return {
        dollars: Math.floor(amountCents / CENTS_PER_DOLLAR),
        centsText: String(amountCents % CENTS_PER_DOLLAR).padStart(2, "0"),
    }
}

/** Returns, for example, "One hundred thirty and 00/100". */
export function formatAmountInWords(amountCents: number): string {
    const { dollars, centsText } = splitAmount(amountCents)
    const words = spellInteger(dollars)
    return `${words.charAt(0).toUpperCase()}${words.slice(1)} and ${centsText}/100`
}

/** Returns, for example, "130.00" in every locale, as a U.S. check requires. */
export function formatAmountInFigures(amountCents: number): string {
    const { dollars, centsText } = splitAmount(amountCents)
    return `${dollars}.${centsText}`
}
