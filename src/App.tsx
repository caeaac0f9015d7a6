import { preventAutoHideAsync } from "expo-splash-screen"
import { useState, type ReactElement } from "react"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"
import { ErrorBoundary } from "./components/feedback/ErrorBoundary"
import { ToastProvider } from "./components/feedback/ToastProvider"
import { ThemeProvider } from "./components/layout/ThemeProvider"
import { ServicesContext } from "./context/ServicesContext"
import { StoresContext } from "./context/StoresContext"
import { LaunchGate } from "./navigation/LaunchGate"
import type { Services } from "./services/Services"
import { createStores } from "./store/createStores"

interface AppProps {
    services: Services
}

void preventAutoHideAsync()

export function App({ services }: AppProps): ReactElement {
    const [stores] = useState(() => createStores(services))
    return (
        <ServicesContext value={services}>
            <StoresContext value={stores}>
                <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                    <ThemeProvider>
                        <ErrorBoundary>
                            <ToastProvider>
                                <LaunchGate />
                            </ToastProvider>
                        </ErrorBoundary>
                    </ThemeProvider>
                </SafeAreaProvider>
            </StoresContext>
        </ServicesContext>
    )
}
