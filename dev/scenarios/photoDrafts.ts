import { addCalendarDays, toIsoDate, toLocalDate } from "../../src/domain/dates"
import { UNCHECKED_PHOTO_CHECKS, type PhotoDraft } from "../../src/domain/photo/draft"
import { CROP_SIDE_PIXELS } from "../../src/domain/photo/geometry"
import type { Services } from "../../src/services/Services"
import { buildPhotoDraft } from "../../test/builders/buildPhotoDraft"
import { drawSamplePhoto, type SampleAppearance } from "./drawSamplePhoto"
import { openStores, type Scenario } from "./Scenario"

interface SampleDraft extends Partial<PhotoDraft> {
    id: string
    ageDays?: number
    appearance?: SampleAppearance
}

const PASSED_CHECKS: PhotoDraft["checks"] = {
    background: "pass",
    headSize: "pass",
    lighting: "pass",
    glasses: "pass",
    expression: "pass",
}

async function seedDraft(
    services: Services,
    { ageDays = 2, appearance = {}, ...overrides }: SampleDraft,
): Promise<void> {
    const { files, imageEditor, getNow } = services
    const draft = buildPhotoDraft({
        sourceFileName: `${overrides.id}-source.jpg`,
        cropFileName: `${overrides.id}-crop.jpg`,
        createdAt: toLocalDate(addCalendarDays(toIsoDate(getNow()), -ageDays)).toISOString(),
        ...overrides,
    })
    const sourceUri = await drawSamplePhoto(appearance)
    const options = { crop: draft.crop, width: CROP_SIDE_PIXELS, quality: 0.95 }
    await files.savePhoto(sourceUri, draft.sourceFileName)
    await files.savePhoto(
        (await imageEditor.renderJpeg(sourceUri, options)).uri,
        draft.cropFileName,
    )
    const { photoDrafts } = await openStores(services)
    await photoDrafts.update((drafts) => [...drafts, draft])
}

function createDraftScenario(description: string, draft: SampleDraft): Scenario {
    return { description, seed: (services) => seedDraft(services, draft) }
}

export const PHOTO_DRAFT_SCENARIOS: Record<string, Scenario> = {
    "photo-draft": createDraftScenario("Maya has a good photo (needs the family)", {
        id: "good",
        profileId: "maya",
        checks: { ...UNCHECKED_PHOTO_CHECKS, background: "pass", headSize: "pass" },
    }),
    "photo-with-hints": createDraftScenario("Daniel’s photo has faults (needs the family)", {
        id: "faulty",
        profileId: "daniel",
        ageDays: 3,
        appearance: {
            skinTone: "light",
            wallColor: "#CFE3B8",
            hasGlasses: true,
            hasSideShadow: true,
        },
        checks: { ...UNCHECKED_PHOTO_CHECKS, glasses: "fail" },
    }),
    "photo-baby": createDraftScenario("A baby’s photo", {
        id: "baby",
        mode: "baby",
        ageDays: 5,
        appearance: { skinTone: "dark", isBaby: true, areEyesClosed: true },
        checks: PASSED_CHECKS,
    }),
    "photo-old": createDraftScenario("Maya has a photo from 7 months ago (needs the family)", {
        id: "old",
        profileId: "maya",
        ageDays: 215,
        checks: PASSED_CHECKS,
    }),
    "photo-too-small": createDraftScenario("A photo whose crop is under 600 px", {
        id: "small",
        crop: { x: 350, y: 430, size: 500 },
        landmarks: { crownY: 480, chinY: 777, centerX: 600 },
    }),
    "photo-missing": {
        description: "The file of Leo’s photo is missing (needs the family)",
        async seed(services) {
            await seedDraft(services, { id: "missing", profileId: "leo", ageDays: 9 })
            services.files.deletePhoto("missing-crop.jpg")
        },
    },
    "photo-low-detail": {
        description: "A photo whose file cannot reach 54 KB",
        async seed(services) {
            const { files, imageEditor } = services
            await seedDraft(services, { id: "low" })
            const options = { width: 120, quality: 0.5 }
            const { uri } = await imageEditor.renderJpeg(
                files.getPhotoUri("low-source.jpg"),
                options,
            )
            await files.savePhoto(uri, "low-source.jpg")
        },
    },
    "photo-render-fails": {
        description: "Images cannot be cropped or encoded",
        configure(services) {
            services.imageEditor = {
                renderJpeg: () => Promise.reject(new Error("Rendering failed")),
            }
        },
    },
    "photo-render-hangs": {
        description: "Cropping and encoding never finish",
        configure(services) {
            services.imageEditor = { renderJpeg: () => new Promise(() => undefined) }
        },
    },
    "photos-denied": {
        description: "Permission to add to Photos is denied",
        configure(services) {
            services.photoLibrary = { saveImage: () => Promise.resolve("denied") }
        },
    },
    "photos-save-fails": {
        description: "Saving to Photos fails",
        configure(services) {
            services.photoLibrary = { saveImage: () => Promise.reject(new Error("Saving failed")) }
        },
    },
}
