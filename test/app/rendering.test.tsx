import { fireEvent, screen } from "@testing-library/react-native"
import { Profiler } from "react"
import * as directory from "../../src/screens/directory/CountriesScreen"
import * as family from "../../src/screens/family/FamilyScreen"
import * as more from "../../src/screens/more/MoreScreen"
import * as photo from "../../src/screens/photo/PhotoScreen"
import * as prepare from "../../src/screens/prepare/PrepareScreen"
import { withQuizResult } from "../support/prepare"
import { enterText, openTab, press, renderApp, settle } from "../support/renderApp"

const renderedTabs = new Set<string>()

/** Adds `tabName` to `renderedTabs` whenever anything inside the screen renders. */
function recordRenders(tabName: string, screenModule, exportName: string) {
    const Screen = screenModule[exportName]
    screenModule[exportName] = function ProfiledScreen(props) {
        return (
            <Profiler id={tabName} onRender={() => renderedTabs.add(tabName)}>
                <Screen {...props} />
            </Profiler>
        )
    }
}

recordRenders("Family", family, "FamilyScreen")
recordRenders("Prepare", prepare, "PrepareScreen")
recordRenders("Photo", photo, "PhotoScreen")
recordRenders("Directory", directory, "CountriesScreen")
recordRenders("More", more, "MoreScreen")

beforeEach(async () => {
    renderedTabs.clear()
    await renderApp(withQuizResult("ds82"))
    for (const name of ["Prepare", "Photo", "Directory", "More", "Family"]) await openTab(name)
    await press(/^Ana Lopez/)
})

test("the profiler records every tab", () => {
    expect(renderedTabs.size).toBe(5)
})

test("a keystroke in a form re-renders no tab", async () => {
    await press("Edit")
    renderedTabs.clear()
    await enterText("Full name", "Ana Lopez G")
    await enterText("Full name", "Ana Lopez Ga")
    expect([...renderedTabs]).toEqual([])
})

test("a tick in a checklist re-renders no tab other than Prepare", async () => {
    await press(/^Start checklist/)
    renderedTabs.clear()
    fireEvent.press(screen.getAllByRole("checkbox")[0])
    await settle()
    expect([...renderedTabs].filter((name) => name !== "Prepare")).toEqual([])
})
