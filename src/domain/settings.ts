import * as v from "valibot"

export const settingsSchema = v.object({
    stateCode: v.nullable(v.string()),
    onboardingDone: v.boolean(),
    appearance: v.picklist(["system", "light", "dark"]),
    /** The person selected on the Prepare tab. */
    preparingProfileId: v.nullable(v.string()),
})
export type Settings = v.InferOutput<typeof settingsSchema>

export const DEFAULT_SETTINGS: Settings = {
    stateCode: null,
    onboardingDone: false,
    appearance: "system",
    preparingProfileId: null,
}
