import type { ReactElement } from "react"
import { Notice } from "../../../components/feedback/Notice"
import { Stack } from "../../../components/layout/Stack"
import { getPassportStatus, getRenewByDate } from "../../../domain/expiry"
import { getFirstName, wasIssuedUnder16, type Profile } from "../../../domain/profile"
import { useToday } from "../../../hooks/useClock"
import { useFormats } from "../../../hooks/useFormats"

interface RenewalAdviceProps {
    profile: Profile
}

export function RenewalAdvice({ profile }: RenewalAdviceProps): ReactElement {
    const today = useToday()
    const { formatDate } = useFormats()
    const status = getPassportStatus(profile.expiryDate, today)
    const firstName = getFirstName(profile.name)
    const renewByText = formatDate(getRenewByDate(profile.expiryDate))
    const isCardOnly = profile.passportType === "card"

    return (
        <Stack gap="sm">
            {status === "expired" && (
                <Notice
                    tone="error"
                    title={`${firstName} needs a new passport`}
                    message="Take the quiz to see how to apply."
                />
            )}
            {status === "renew_now" && (
                <Notice
                    tone="warning"
                    title={`The renew-by date was ${renewByText}`}
                    message={
                        isCardOnly
                            ? "Apply soon, so the new card arrives before this one expires."
                            : `Countries with a six-month rule can already turn ${firstName} away.`
                    }
                />
            )}
            {(status === "plan_soon" || status === "valid") && (
                <Notice
                    icon="calendar-check"
                    title={`Renew by ${renewByText}`}
                    message={
                        isCardOnly
                            ? "That leaves time for the new card to arrive."
                            : `After that, countries with a six-month rule can turn ${firstName} away.`
                    }
                />
            )}
            {wasIssuedUnder16(profile) && (
                <Notice
                    tone="caution"
                    icon="building-columns"
                    title="Apply again in person"
                    message="A passport issued under 16 can’t be renewed by mail or online."
                />
            )}
            {isCardOnly && (
                <Notice
                    tone="caution"
                    icon="plane-slash"
                    title="Not valid for international flights"
                    message="A card covers land and sea entry from Canada, Mexico, Bermuda and the Caribbean."
                />
            )}
        </Stack>
    )
}
