export type ConsentSituation = "both_attend" | "other_absent" | "sole_custody" | "unreachable"
