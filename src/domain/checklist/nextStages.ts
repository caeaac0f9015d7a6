import processingTimes from "../../data/processingTimes.json"
import type { ApplicationPlan } from "../applicationPlan"
import { formatProcessingTime } from "../processingTime"

interface Stage {
    label: string
    duration: string
}

/** Returns what follows applying. Agencies and embassies publish no times, so theirs is empty. */
export function getNextStages({ submission, speed, fastReturn }: ApplicationPlan): Stage[] {
    if (submission === "agency" || submission === "embassy") return []
    const mailDuration = `Up to ${processingTimes.maximumMailDays} days`
    const fastDuration = `1 to ${processingTimes.maximumFastReturnDays} days`
    return [
        ...(submission === "online" ? [] : [{ label: "On its way in", duration: mailDuration }]),
        { label: "Processing", duration: formatProcessingTime(speed) },
        { label: "On its way to you", duration: fastReturn ? fastDuration : mailDuration },
    ]
}
