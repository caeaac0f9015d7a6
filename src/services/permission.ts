/** `undetermined` means that the OS can still show its prompt; `denied` needs system settings. */
export type PermissionState = "granted" | "undetermined" | "denied"

export function toPermissionState(response: {
    granted: boolean
    canAskAgain: boolean
}): PermissionState {
    if (response.granted) return "granted"
    return response.canAskAgain ? "undetermined" : "denied"
}
