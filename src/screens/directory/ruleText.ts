import { isCountedFromArrival, type Country } from "../../domain/country"
import { formatCount } from "../../domain/text"

interface RuleText {
    /** For a list row. */
    summary: string
    /** `lead`, `value` and `qualifier` read as one sentence. */
    lead: string
    value: string
    qualifier: string
}

/** Countries whose `blankPages` is a recommendation, not a requirement. */
const ADVISED_PAGES_ISO2_CODES = ["ZW"]

export function describeRule(country: Country): RuleText {
    const { validityMonths } = country
    const isFromArrival = isCountedFromArrival(country)
    if (validityMonths === null) {
        return {
            summary: "Read the rule",
            lead: "Passport validity",
            value: "Read the rule",
            qualifier: "in the note below",
        }
    }
    if (validityMonths === 0) {
        return {
            summary: isFromArrival ? "Valid on arrival" : "Valid for your stay",
            lead: "Passport must be valid",
            value: isFromArrival ? "On arrival" : "For your stay",
            qualifier: "with no extra months",
        }
    }
    const value = formatCount(validityMonths, "month")
    return {
        summary: `${value} from ${isFromArrival ? "arrival" : "departure"}`,
        lead: "Passport must last",
        value,
        qualifier: `after you ${isFromArrival ? "arrive" : "leave"}`,
    }
}

export function describeBlankPages({ blankPages, iso2 }: Country): {
    value: string
    qualifier: string
} {
    if (blankPages === null) return { value: "–", qualifier: "not listed" }
    const isOnlyAdvised = ADVISED_PAGES_ISO2_CODES.includes(iso2)
    return { value: String(blankPages), qualifier: isOnlyAdvised ? "advised" : "needed" }
}
