import * as v from "valibot"
import {
    hasSameDates,
    MAX_PROFILE_COUNT,
    profileSchema,
    type Profile,
    type ProfileInput,
} from "../domain/profile"
import type { Services } from "../services/Services"
import { createCollection, keepItems, type Collection } from "./collection"

export interface ProfileStore extends Collection<Profile[]> {
    /** Creates the profile `id`, or edits it when it exists, so a repeated call adds nothing. */
    save: (id: string, input: ProfileInput) => Promise<void>
    remove: (id: string) => Promise<void>
}

function editProfile(profile: Profile, input: ProfileInput, updatedAt: string): Profile {
    const passportRevision = profile.passportRevision + (hasSameDates(profile, input) ? 0 : 1)
    return { ...profile, ...input, passportRevision, updatedAt }
}

export function createProfileStore({ storage, getNow }: Services): ProfileStore {
    const collection = createCollection<Profile[]>(storage, {
        name: "profiles",
        schema: v.array(profileSchema),
        initialData: [],
    })

    function upsertProfile(profiles: Profile[], id: string, input: ProfileInput): Profile[] {
        const updatedAt = getNow().toISOString()
        if (profiles.some((profile) => profile.id === id)) {
            return profiles.map((profile) =>
                profile.id === id ? editProfile(profile, input, updatedAt) : profile,
            )
        }
        if (profiles.length >= MAX_PROFILE_COUNT) {
            throw new RangeError(`Profile count is at its limit of ${MAX_PROFILE_COUNT}`)
        }
        return [...profiles, { ...input, id, passportRevision: 0, createdAt: updatedAt, updatedAt }]
    }

    return {
        ...collection,
        save: (id, input) => collection.update((profiles) => upsertProfile(profiles, id, input)),
        remove: (id) =>
            collection.update((profiles) => keepItems(profiles, (profile) => profile.id !== id)),
    }
}
