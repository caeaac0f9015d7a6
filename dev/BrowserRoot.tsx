import { use, type ReactElement } from "react"
import { App } from "../src/App"
import { createPreviewServices } from "./createPreviewServices"
import { ScenarioPanel } from "./ScenarioPanel"

const MIN_PANEL_WINDOW_WIDTH = 800

// A wide window shows the scenario panel, which loads this page again in a phone-sized frame.
const servicesPromise =
    window.innerWidth < MIN_PANEL_WINDOW_WIDTH
        ? createPreviewServices(new URLSearchParams(location.search))
        : null

export default function BrowserRoot(): ReactElement {
    return servicesPromise ? <App services={use(servicesPromise)} /> : <ScenarioPanel />
}
