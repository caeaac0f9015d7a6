import type { IsoDate } from "./dates"
import { getPassportStatus, type PassportStatus } from "./expiry"
import type { Profile } from "./profile"

/** Describes the most urgent state among `profiles`, which must not be empty. */
export function summarizeFamily(profiles: Pick<Profile, "expiryDate">[], today: IsoDate): string {
    const statuses = profiles.map(({ expiryDate }) => getPassportStatus(expiryDate, today))

    function describe(selected: PassportStatus[], singular: string, plural: string): string | null {
        const count = statuses.filter((status) => selected.includes(status)).length
        if (count === 0) return null
        const predicate = count === 1 ? singular : plural
        if (profiles.length === 1) return `1 passport ${predicate}`
        return `${count} of ${profiles.length} passports ${predicate}`
    }

    return (
        describe(["expired", "renew_now"], "needs renewing now", "need renewing now") ??
        describe(["plan_soon"], "expires within a year", "expire within a year") ??
        "Nothing expires in the next year"
    )
}
