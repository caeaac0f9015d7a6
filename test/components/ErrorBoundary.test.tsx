import { render, screen } from "@testing-library/react-native"
import { hide as hideSplashScreen } from "expo-splash-screen"
import { ErrorBoundary } from "../../src/components/feedback/ErrorBoundary"
import { Text } from "../../src/components/typography/Text"
import { press } from "../support/renderApp"

jest.mock("expo-splash-screen", () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }))

let shouldThrow: boolean

function Child() {
    if (shouldThrow) throw new Error("Injected failure")
    return <Text>Recovered</Text>
}

beforeEach(() => {
    jest.spyOn(console, "error").mockImplementation(() => undefined)
    shouldThrow = true
    render(
        <ErrorBoundary>
            <Child />
        </ErrorBoundary>,
    )
})

test("a rendering error hides the splash screen", () => {
    expect(hideSplashScreen).toHaveBeenCalled()
})

test("Try again renders the children after a rendering error", async () => {
    shouldThrow = false
    await press("Try again")
    expect(screen.getByText("Recovered")).toBeOnTheScreen()
})
