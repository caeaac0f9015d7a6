import { useEffect } from "react"
import { AppState } from "react-native"
import { useServices } from "../context/ServicesContext"
import { useStores } from "../context/StoresContext"
import { startSynchronization } from "../store/lifecycle"

const MS_PER_MINUTE = 60_000

/** Keeps the clock and the OS reminders current for as long as the loaded app is mounted. */
export function useSynchronization(): void {
    const services = useServices()
    const stores = useStores()

    useEffect(() => startSynchronization(stores, services), [stores, services])

    useEffect(() => {
        let timeoutId: ReturnType<typeof setTimeout> | undefined

        function advanceClock(): void {
            const now = services.getNow()
            stores.clock.setState({ now })
            clearTimeout(timeoutId)
            timeoutId = setTimeout(advanceClock, MS_PER_MINUTE - (now.getTime() % MS_PER_MINUTE))
        }

        advanceClock()
        const subscription = AppState.addEventListener("change", (appState) => {
            if (appState !== "active") return
            advanceClock()
            void stores.reminders.reconcile()
        })
        return () => {
            clearTimeout(timeoutId)
            subscription.remove()
        }
    }, [stores, services])
}
