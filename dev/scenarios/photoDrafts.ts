import type { Scenario } from "./Scenario"

export const PHOTO_DRAFT_SCENARIOS: Record<string, Scenario> = {}
