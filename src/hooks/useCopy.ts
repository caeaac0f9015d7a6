import { useServices } from "../context/ServicesContext"
import { useToast } from "../context/ToastContext"

/** Returns a function that copies `text` and confirms with the toast "`subject` copied". */
export function useCopy(): (text: string, subject: string) => void {
    const { system } = useServices()
    const showToast = useToast()
    return (text, subject) => {
        system.copyText(text).then(
            () => showToast(`${subject} copied`),
            () => showToast("Couldn’t copy. Try again.", "error"),
        )
    }
}
