import { UNCHECKED_PHOTO_CHECKS, type PhotoDraft } from "../../src/domain/photo/draft"

export function buildPhotoDraft(overrides: Partial<PhotoDraft> = {}): PhotoDraft {
    return {
        id: "draft",
        profileId: null,
        mode: "standard",
        sourceFileName: "source.jpg",
        cropFileName: "crop.jpg",
        imageWidth: 1200,
        imageHeight: 1600,
        landmarks: { crownY: 480, chinY: 955, centerX: 600 },
        crop: { x: 200, y: 400, size: 800 },
        checks: UNCHECKED_PHOTO_CHECKS,
        measurement: null,
        createdAt: "2027-01-05T17:00:00.000Z",
        ...overrides,
    }
}
