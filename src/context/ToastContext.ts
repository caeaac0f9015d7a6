import { createContext, use } from "react"

export type ToastKind = "success" | "error"
type ShowToast = (message: string, kind?: ToastKind) => void

export const ToastContext = createContext<ShowToast | null>(null)

export function useToast(): ShowToast {
    const showToast = use(ToastContext)
    if (!showToast) throw new Error("useToast requires a ToastContext provider")
    return showToast
}
