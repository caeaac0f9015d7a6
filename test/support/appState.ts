import { act } from "@testing-library/react-native"
import { AppState, type AppStateStatus } from "react-native"

const listeners = new Set<(appState: AppStateStatus) => void>()

AppState.addEventListener = (_eventName, listener) => {
    listeners.add(listener)
    return { remove: () => listeners.delete(listener) }
}

export async function setAppState(appState: AppStateStatus) {
    AppState.currentState = appState
    await act(async () => listeners.forEach((listener) => listener(appState)))
}
