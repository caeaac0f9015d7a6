import { hide as hideSplashScreen } from "expo-splash-screen"
import { Component, type ReactNode } from "react"
import { Button } from "../button/Button"
import { Screen } from "../layout/Screen"
import { EmptyState } from "./EmptyState"
import { ProblemIllustration } from "./ProblemIllustration"

interface ErrorBoundaryProps {
    children: ReactNode
}

interface ErrorBoundaryState {
    hasError: boolean
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
    override state = { hasError: false }

    static getDerivedStateFromError(): ErrorBoundaryState {
        return { hasError: true }
    }

    /** After an error during launch, the splash screen would cover the fallback. */
    override componentDidCatch(): void {
        hideSplashScreen()
    }

    override render(): ReactNode {
        if (!this.state.hasError) return this.props.children
        return (
            <Screen
                footer={
                    <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
                }
            >
                <EmptyState
                    illustration={<ProblemIllustration />}
                    title="Something went wrong"
                    message="Everything you saved is still on this phone, and your reminders haven’t changed."
                />
            </Screen>
        )
    }
}
