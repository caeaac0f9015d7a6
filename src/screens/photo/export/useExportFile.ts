import { useEffect, useRef, useState } from "react"
import { useServices } from "../../../context/ServicesContext"
import type { PhotoDraft } from "../../../domain/photo/draft"
import { useHasAppeared } from "../drafts/useHasAppeared"
import { createExportFile, type ExportFile, type ExportFormat } from "./createExportFile"

interface ExportFileState {
    /** Undefined while the file is being created. */
    file: ExportFile | undefined
    /** Creates a failed file again. */
    retry: () => void
}

/**
 * Creates each format once, and deletes the files when the screen unmounts. They cannot go sooner:
 * on Android, sharing resolves while the receiving app may still be reading the file.
 */
export function useExportFile(draft: PhotoDraft, format: ExportFormat): ExportFileState {
    const services = useServices()
    const hasAppeared = useHasAppeared()
    const requestsRef = useRef(new Map<ExportFormat, Promise<ExportFile>>())
    const [filesByFormat, setFilesByFormat] = useState<Partial<Record<ExportFormat, ExportFile>>>(
        {},
    )
    const file = filesByFormat[format]

    useEffect(() => {
        if (!hasAppeared || file || requestsRef.current.has(format)) return
        const request = createExportFile(services, draft, format)
        requestsRef.current.set(format, request)
        void request.then((result) =>
            setFilesByFormat((previous) => ({ ...previous, [format]: result })),
        )
    }, [services, draft, format, file, hasAppeared])

    useEffect(() => {
        const requests = requestsRef.current
        async function deleteFiles(): Promise<void> {
            for (const result of await Promise.all(requests.values())) {
                if (result.status === "ready") services.files.deleteTemporaryFile(result.uri)
            }
        }
        return () => void deleteFiles()
    }, [services])

    function retry(): void {
        requestsRef.current.delete(format)
        setFilesByFormat((previous) => ({ ...previous, [format]: undefined }))
    }

    return { file, retry }
}
