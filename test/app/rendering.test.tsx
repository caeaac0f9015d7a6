import { act, fireEvent, screen } from "@testing-library/react-native"
import { Profiler } from "react"
import * as directory from "../../src/screens/directory/CountriesScreen"
import * as family from "../../src/screens/family/FamilyScreen"
import * as more from "../../src/screens/more/MoreScreen"
import * as controls from "../../src/screens/photo/capture/CaptureControls"
import * as overlay from "../../src/screens/photo/capture/FramingOverlay"
import * as level from "../../src/screens/photo/capture/LevelIndicator"
import * as photo from "../../src/screens/photo/PhotoScreen"
import * as prepare from "../../src/screens/prepare/PrepareScreen"
import { withQuizResult } from "../support/prepare"
import { enterText, openTab, press, renderApp, settle } from "../support/renderApp"

const renderedNames = new Set<string>()

/** Adds `name` to `renderedNames` whenever anything inside the component renders. */
function recordRenders(name: string, componentModule, exportName: string) {
    const Component = componentModule[exportName]
    componentModule[exportName] = function ProfiledComponent(props) {
        return (
            <Profiler id={name} onRender={() => renderedNames.add(name)}>
                <Component {...props} />
            </Profiler>
        )
    }
}

recordRenders("Family", family, "FamilyScreen")
recordRenders("Prepare", prepare, "PrepareScreen")
recordRenders("Photo", photo, "PhotoScreen")
recordRenders("Directory", directory, "CountriesScreen")
recordRenders("More", more, "MoreScreen")
recordRenders("Controls", controls, "CaptureControls")
recordRenders("Overlay", overlay, "FramingOverlay")
recordRenders("Level", level, "LevelIndicator")

let services

beforeEach(async () => {
    renderedNames.clear()
    services = await renderApp(withQuizResult("ds82"))
    for (const name of ["Prepare", "Photo", "Directory", "More", "Family"]) await openTab(name)
    await press(/^Ana Lopez/)
})

test("the profiler records every tab", () => {
    expect(renderedNames.size).toBe(5)
})

test("a keystroke in a form re-renders no tab", async () => {
    await press("Edit")
    renderedNames.clear()
    await enterText("Full name", "Ana Lopez G")
    await enterText("Full name", "Ana Lopez Ga")
    expect([...renderedNames]).toEqual([])
})

test("a tick in a checklist re-renders no tab other than Prepare", async () => {
    await press(/^Start checklist/)
    renderedNames.clear()
    fireEvent.press(screen.getAllByRole("checkbox")[0])
    await settle()
    expect([...renderedNames].filter((name) => name !== "Prepare")).toEqual([])
})

test("a keystroke in the check's memo re-renders no tab", async () => {
    await press(/^Calculate fee/)
    // The first edit completes the fee step, which Prepare shows.
    await enterText("Applicant’s full name", "A")
    renderedNames.clear()
    await enterText("Applicant’s full name", "An")
    expect([...renderedNames]).toEqual([])
})

test("a sensor reading re-renders only the level", async () => {
    await press("Go back")
    await openTab("Photo")
    await press("Take photo")
    renderedNames.clear()
    act(() => services.camera.emitGravity({ x: 0.2, y: -0.98, z: 0 }))
    expect([...renderedNames]).toEqual(["Level"])
})
