import { render, screen } from "@testing-library/react-native"
import { ErrorBoundary } from "../../src/components/feedback/ErrorBoundary"
import { Text } from "../../src/components/typography/Text"
import { press } from "../support/renderApp"

test("Try again renders the children after a rendering error", async () => {
    jest.spyOn(console, "error").mockImplementation(() => undefined)
    let shouldThrow = true
    function Child() {
        if (shouldThrow) throw new Error("Injected failure")
        return <Text>Recovered</Text>
    }
    render(
        <ErrorBoundary>
            <Child />
        </ErrorBoundary>,
    )
    shouldThrow = false
    await press("Try again")
    expect(screen.getByText("Recovered")).toBeOnTheScreen()
})
