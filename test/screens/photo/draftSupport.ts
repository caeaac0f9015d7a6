import type { PhotoDraft } from "../../../src/domain/photo/draft"
import { buildPhotoDraft } from "../../builders/buildPhotoDraft"
import { buildProfile } from "../../builders/buildProfile"
import { drawPortrait, encodeJpeg } from "../../builders/drawPortrait"
import { createFakeServices, type FakeServices } from "../../fakes/createFakeServices"
import { openTab, press, renderApp, settle } from "../../support/renderApp"

const PORTRAIT_JPEG = encodeJpeg(drawPortrait())
export const DRAFT_ROW_NAME = /^Ana Lopez, /

export interface DraftOptions {
    draft?: Partial<PhotoDraft>
    /** Null leaves the file out. */
    cropJpeg?: Uint8Array | null
    sourceJpeg?: Uint8Array | null
    quizSessions?: unknown[]
}

/** Launches the app on the Photo tab with one draft of Ana's, measured unless `draft` says not. */
export async function renderDraftList({
    draft,
    cropJpeg = PORTRAIT_JPEG,
    sourceJpeg = PORTRAIT_JPEG,
    quizSessions = [],
}: DraftOptions = {}): Promise<FakeServices> {
    const services = createFakeServices()
    const measurement = { meanLuma: 180, hints: [] }
    const photoDraft = buildPhotoDraft({ profileId: "ana", measurement, ...draft })
    if (cropJpeg) services.files.seedPhoto(photoDraft.cropFileName, cropJpeg)
    if (sourceJpeg) services.files.seedPhoto(photoDraft.sourceFileName, sourceJpeg)
    await renderApp({
        services,
        profiles: [buildProfile({ issueDate: "2017-06-01", expiryDate: "2027-05-31" })],
        photoDrafts: [photoDraft],
        quizSessions,
    })
    await openTab("Photo")
    return services
}

/** Presses a button that opens a screen, and waits for the work that follows its entrance. */
export async function openScreen(buttonName: string | RegExp): Promise<void> {
    await press(buttonName)
    await settle()
    await settle()
}

export async function renderReview(options?: DraftOptions): Promise<FakeServices> {
    const services = await renderDraftList(options)
    await openScreen(DRAFT_ROW_NAME)
    return services
}
