import { useToast } from "../context/ToastContext"

export const SAVE_FAILURE_MESSAGE =
    "Couldn’t save. Free up some storage on your phone and try again."

/** Returns a function that awaits `write`, shows a toast when it fails, and reports success. */
export function useSave(): (write: Promise<void>) => Promise<boolean> {
    const showToast = useToast()
    return (write) =>
        write.then(
            () => true,
            () => {
                showToast(SAVE_FAILURE_MESSAGE, "error")
                return false
            },
        )
}
