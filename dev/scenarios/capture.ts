import type { Scenario } from "./Scenario"

export const CAPTURE_SCENARIOS: Record<string, Scenario> = {}
