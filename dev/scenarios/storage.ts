import type { Scenario } from "./Scenario"

export const STORAGE_SCENARIOS: Record<string, Scenario> = {}
