import type { ReactElement } from "react"
import { App } from "../src/App"
import { createDeviceServices } from "../src/services/createDeviceServices"

const services = createDeviceServices()

export default function PhoneRoot(): ReactElement {
    return <App services={services} />
}
