import { CAPTURE_SCENARIOS } from "./capture"
import { DEVICE_SCENARIOS } from "./device"
import { FAMILY_SCENARIOS } from "./family"
import { PHOTO_DRAFT_SCENARIOS } from "./photoDrafts"
import { PREPARE_SCENARIOS } from "./prepare"
import type { Scenario } from "./Scenario"
import { STORAGE_SCENARIOS } from "./storage"

export const SCENARIOS: Record<string, Scenario> = {
    ...FAMILY_SCENARIOS,
    ...PREPARE_SCENARIOS,
    ...PHOTO_DRAFT_SCENARIOS,
    ...CAPTURE_SCENARIOS,
    ...DEVICE_SCENARIOS,
    ...STORAGE_SCENARIOS,
}
