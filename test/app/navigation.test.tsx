import { screen } from "@testing-library/react-native"
import { openTab, renderApp } from "../support/renderApp"

test.each(["Family", "Prepare", "Photo", "Directory", "More"])(
    "the %s tab can be selected",
    async (name) => {
        await renderApp()
        await openTab(name)
        expect(screen.getByRole("tab", { name })).toBeSelected()
    },
)
