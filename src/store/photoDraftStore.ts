import * as v from "valibot"
import { photoDraftSchema, UNCHECKED_PHOTO_CHECKS, type PhotoDraft } from "../domain/photo/draft"
import { CROP_SIDE_PIXELS, type Square } from "../domain/photo/geometry"
import type { ImageFile } from "../domain/photo/source"
import type { Services } from "../services/Services"
import { createCollection, keepItems, type Collection } from "./collection"

const CROP_JPEG_QUALITY = 0.98

type Alignment = Pick<PhotoDraft, "landmarks" | "crop">

interface NewDraft extends Alignment, Pick<PhotoDraft, "profileId" | "mode"> {
    /** An upright, opaque JPEG without metadata. It is copied, and the caller still owns it. */
    image: ImageFile
}

export interface PhotoDraftStore extends Collection<PhotoDraft[]> {
    /** Stores the image, its crop and the record. A failure leaves none of them behind. */
    create: (id: string, newDraft: NewDraft) => Promise<void>
    /** Replaces the crop and resets what was measured or checked on the previous one. */
    realign: (draft: PhotoDraft, alignment: Alignment) => Promise<void>
    edit: (id: string, transform: (draft: PhotoDraft) => PhotoDraft) => Promise<void>
    /** Deletes the matching drafts and then their files. */
    removeWhere: (isRemoved: (draft: PhotoDraft) => boolean) => Promise<void>
}

export function getDraftFileNames(draft: PhotoDraft): string[] {
    return [draft.sourceFileName, draft.cropFileName]
}

export function createPhotoDraftStore(services: Services): PhotoDraftStore {
    const { storage, files, imageEditor, createId, getNow } = services
    const collection = createCollection<PhotoDraft[]>(storage, {
        name: "photoDrafts",
        schema: v.array(photoDraftSchema),
        initialData: [],
    })

    function edit(id: string, transform: (draft: PhotoDraft) => PhotoDraft): Promise<void> {
        return collection.update((drafts) =>
            drafts.map((draft) => (draft.id === id ? transform(draft) : draft)),
        )
    }

    /** Each crop gets its own name, because Image caches by URI. */
    function createCropFileName(): string {
        return `${createId()}-crop.jpg`
    }

    async function saveCrop(sourceFileName: string, crop: Square, fileName: string): Promise<void> {
        const { uri } = await imageEditor.renderJpeg(files.getPhotoUri(sourceFileName), {
            crop,
            width: CROP_SIDE_PIXELS,
            quality: CROP_JPEG_QUALITY,
        })
        try {
            await files.savePhoto(uri, fileName)
        } finally {
            files.deleteTemporaryFile(uri)
        }
    }

    /** Deletes each file in `fileNames` that no draft refers to. */
    function deleteUnreferencedFiles(fileNames: string[]): void {
        const referencedFileNames = collection.getData().flatMap(getDraftFileNames)
        for (const fileName of fileNames) {
            if (!referencedFileNames.includes(fileName)) files.deletePhoto(fileName)
        }
    }

    async function create(id: string, { image, ...fields }: NewDraft): Promise<void> {
        const draft: PhotoDraft = {
            ...fields,
            id,
            sourceFileName: `${id}-source.jpg`,
            cropFileName: createCropFileName(),
            imageWidth: image.width,
            imageHeight: image.height,
            checks: UNCHECKED_PHOTO_CHECKS,
            measurement: null,
            createdAt: getNow().toISOString(),
        }
        try {
            await files.savePhoto(image.uri, draft.sourceFileName)
            await saveCrop(draft.sourceFileName, draft.crop, draft.cropFileName)
            await collection.update((drafts) => [...drafts, draft])
        } finally {
            deleteUnreferencedFiles(getDraftFileNames(draft))
        }
    }

    async function realign(draft: PhotoDraft, alignment: Alignment): Promise<void> {
        const cropFileName = createCropFileName()
        try {
            await saveCrop(draft.sourceFileName, alignment.crop, cropFileName)
            await edit(draft.id, (current) => ({
                ...current,
                ...alignment,
                cropFileName,
                checks: { ...current.checks, background: "unchecked", headSize: "unchecked" },
                measurement: null,
            }))
        } finally {
            deleteUnreferencedFiles([draft.cropFileName, cropFileName])
        }
    }

    return {
        ...collection,
        create,
        realign,
        edit,
        async removeWhere(isRemoved) {
            const fileNames = collection.getData().filter(isRemoved).flatMap(getDraftFileNames)
            await collection.update((drafts) => keepItems(drafts, (draft) => !isRemoved(draft)))
            for (const fileName of fileNames) files.deletePhoto(fileName)
        },
    }
}
