import { useEffect, useEffectEvent, useState } from "react"
import { useServices } from "../../../context/ServicesContext"
import { useStores } from "../../../context/StoresContext"
import type { PhotoDraft } from "../../../domain/photo/draft"
import { getPhotoHints } from "../../../domain/photo/quality"
import { useSave } from "../../../hooks/useSave"
import { readCropPixels } from "../drafts/readCropPixels"
import { useHasAppeared } from "../drafts/useHasAppeared"

export type MeasurementState = NonNullable<PhotoDraft["measurement"]> | "measuring" | "failed"

/** Measures an unmeasured crop after the screen's entrance, and stores the result in the draft. */
export function useMeasurement(draft: PhotoDraft): MeasurementState {
    const { files } = useServices()
    const { photoDrafts } = useStores()
    const save = useSave()
    const hasAppeared = useHasAppeared()
    const [failedCrop, setFailedCrop] = useState<PhotoDraft["crop"]>()
    const { id, crop } = draft
    const state = draft.measurement ?? (failedCrop === crop ? "failed" : "measuring")

    const measureCrop = useEffectEvent(async (): Promise<boolean> => {
        const measurement = getPhotoHints(await readCropPixels(files, draft))
        return save(
            photoDrafts.edit(id, (stored) =>
                stored.crop === crop ? { ...stored, measurement } : stored,
            ),
        )
    })

    useEffect(() => {
        if (!hasAppeared || state !== "measuring") return
        measureCrop().then(
            (isStored) => isStored || setFailedCrop(crop),
            () => setFailedCrop(crop),
        )
    }, [hasAppeared, state, crop])

    return state
}
