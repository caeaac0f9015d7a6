import { useState } from "react"
import { useServices } from "../../../context/ServicesContext"
import { useToast } from "../../../context/ToastContext"
import type { Letter } from "../../../domain/consent/letter"
import { renderLetterHtml } from "../../../domain/consent/letterHtml"
import { formatLetterText } from "../../../domain/consent/letterText"

export type ExportMethod = "copy" | "share" | "print"

interface LetterExport {
    exportLetter: (method: ExportMethod) => Promise<void>
    isPrinting: boolean
    /**
     * What leaving the screen would lose. It is `unconfirmed` after Share or Print, because the
     * system dialogs do not report whether the user cancelled.
     */
    editStatus: "none" | "unconfirmed" | "unexported"
}

const FAILURE_MESSAGES: Record<ExportMethod, string> = {
    copy: "Couldn’t copy. Try again.",
    share: "Couldn’t open sharing. Try again, or copy the letter.",
    print: "Couldn’t print. Try again, or share the letter to print it elsewhere.",
}

export function useLetterExport(letter: Letter): LetterExport {
    const { system, sharing } = useServices()
    const showToast = useToast()
    const text = formatLetterText(letter)
    const [initialText] = useState(text)
    const [copiedText, setCopiedText] = useState<string | null>(null)
    const [submittedText, setSubmittedText] = useState<string | null>(null)
    const [isPrinting, setIsPrinting] = useState(false)

    const exporters: Record<ExportMethod, () => Promise<void>> = {
        async copy() {
            await system.copyText(text)
            setCopiedText(text)
            showToast("Letter copied")
        },
        async share() {
            await sharing.shareText(text)
            setSubmittedText(text)
        },
        async print() {
            setIsPrinting(true)
            await sharing.printHtml(renderLetterHtml(letter)).finally(() => setIsPrinting(false))
            setSubmittedText(text)
        },
    }

    function getEditStatus(): LetterExport["editStatus"] {
        if (text === initialText || text === copiedText) return "none"
        return text === submittedText ? "unconfirmed" : "unexported"
    }

    return {
        exportLetter: (method) =>
            exporters[method]().catch(() => showToast(FAILURE_MESSAGES[method], "error")),
        isPrinting,
        editStatus: getEditStatus(),
    }
}
