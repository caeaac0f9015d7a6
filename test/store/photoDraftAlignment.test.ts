import { createFakeServices } from "../fakes/createFakeServices"
import { launchStores } from "../support/launchStores"

const ALIGNMENT = {
    landmarks: { crownY: 348, chinY: 722, centerX: 450 },
    crop: { x: 135, y: 285, size: 630 },
}
const NEW_ALIGNMENT = {
    landmarks: { ...ALIGNMENT.landmarks, centerX: 460 },
    crop: { ...ALIGNMENT.crop, x: 145 },
}

async function setUpStore() {
    const services = createFakeServices()
    const { photoDrafts } = await launchStores(services)
    const image = await services.camera.takePicture()
    const createDraft = () =>
        photoDrafts.create("draft", { ...ALIGNMENT, image, profileId: null, mode: "standard" })
    return {
        ...services,
        photoDrafts,
        image,
        createDraft,
        getDraft: () => photoDrafts.getData()[0],
    }
}

test("a new draft stores its source and its crop", async () => {
    const { files, createDraft, getDraft } = await setUpStore()
    await createDraft()
    expect(files.listPhotos()).toEqual([getDraft().sourceFileName, getDraft().cropFileName])
})

test("the crop is rendered at 600 px", async () => {
    const { imageEditor, createDraft } = await setUpStore()
    await createDraft()
    expect(imageEditor.calls).toMatchObject([{ options: { crop: ALIGNMENT.crop, width: 600 } }])
})

test("creating a draft adds no temporary file", async () => {
    const { files, image, createDraft } = await setUpStore()
    await createDraft()
    expect(files.listTemporaryUris()).toEqual([image.uri])
})

test("a failed write leaves no photo file", async () => {
    const { files, storage, createDraft } = await setUpStore()
    storage.shouldFail = () => true
    await expect(createDraft()).rejects.toThrow()
    expect(files.listPhotos()).toEqual([])
})

test("a failed crop leaves no photo file", async () => {
    const { files, imageEditor, createDraft } = await setUpStore()
    imageEditor.shouldFail = true
    await expect(createDraft()).rejects.toThrow()
    expect(files.listPhotos()).toEqual([])
})

test("realigning replaces the crop file with one of another name", async () => {
    const { files, photoDrafts, createDraft, getDraft } = await setUpStore()
    await createDraft()
    const previousDraft = getDraft()
    await photoDrafts.realign(previousDraft, NEW_ALIGNMENT)
    expect(getDraft().cropFileName).not.toBe(previousDraft.cropFileName)
    expect(files.listPhotos()).toEqual([getDraft().sourceFileName, getDraft().cropFileName])
})

test("realigning resets the measurement and only the checks that depend on the crop", async () => {
    const { photoDrafts, createDraft, getDraft } = await setUpStore()
    await createDraft()
    const unaffectedChecks = { lighting: "pass", glasses: "fail", expression: "pass" } as const
    await photoDrafts.edit("draft", (draft) => ({
        ...draft,
        checks: { ...unaffectedChecks, background: "pass", headSize: "pass" },
        measurement: { meanLuma: 180, hints: [] },
    }))
    await photoDrafts.realign(getDraft(), NEW_ALIGNMENT)
    expect(getDraft()).toMatchObject({
        measurement: null,
        checks: { ...unaffectedChecks, background: "unchecked", headSize: "unchecked" },
    })
})

test("a failed realignment keeps the previous files", async () => {
    const { files, storage, photoDrafts, createDraft, getDraft } = await setUpStore()
    await createDraft()
    const expectedFileNames = files.listPhotos()
    storage.shouldFail = () => true
    await expect(photoDrafts.realign(getDraft(), NEW_ALIGNMENT)).rejects.toThrow()
    expect(files.listPhotos()).toEqual(expectedFileNames)
})
