import type { IconName } from "../../components/typography/Icon"
import type { Tone } from "../../config/theme/colors"
import type { PassportStatus } from "../../domain/expiry"

export const STATUS_APPEARANCE: Record<
    PassportStatus,
    { label: string; tone: Tone; icon: IconName }
> = {
    expired: { label: "Expired", tone: "error", icon: "circle-xmark" },
    renew_now: { label: "Renew now", tone: "warning", icon: "triangle-exclamation" },
    plan_soon: { label: "Plan soon", tone: "caution", icon: "clock" },
    valid: { label: "Valid", tone: "success", icon: "circle-check" },
}
