import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from "react"
import { AccessibilityInfo } from "react-native"
import { ToastContext, type ToastKind } from "../../context/ToastContext"
import { Toast } from "./Toast"

interface ToastProviderProps {
    children: ReactNode
}

const DURATION_MS: Record<ToastKind, number> = { success: 2500, error: 6000 }

export function ToastProvider({ children }: ToastProviderProps): ReactElement {
    const [toast, setToast] = useState<{ message: string; kind: ToastKind } | null>(null)
    const showToast = useCallback((message: string, kind: ToastKind = "success") => {
        setToast({ message, kind })
        AccessibilityInfo.announceForAccessibility(message)
    }, [])

    useEffect(() => {
        if (!toast) return
        const timeoutId = setTimeout(() => setToast(null), DURATION_MS[toast.kind])
        return () => clearTimeout(timeoutId)
    }, [toast])

    return (
        <ToastContext value={showToast}>
            {children}
            {toast && <Toast key={toast.message} {...toast} />}
        </ToastContext>
    )
}
