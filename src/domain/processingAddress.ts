import addressTable from "../data/processingAddresses.json"
import type { Route, ServiceSpeed } from "./route"

interface MailService {
    route: Route
    speed: ServiceSpeed
}

interface ProcessingAddress {
    /** Empty for the general address of a route and speed. */
    states: string[]
    lines: string[]
}

function findAddresses({ route, speed }: MailService): ProcessingAddress[] {
    return addressTable.addresses.filter((entry) => entry.route === route && entry.speed === speed)
}

export function isStateRequired(service: MailService): boolean {
    return findAddresses(service).some(({ states }) => states.length > 0)
}

/** Returns null where nothing is mailed, and the general address for an unmatched `stateCode`. */
export function getProcessingAddress({
    stateCode,
    ...service
}: MailService & { stateCode: string | null }): { lines: string[] } | null {
    const addresses = findAddresses(service)
    const address =
        addresses.find(({ states }) => states.some((code) => code === stateCode?.toUpperCase())) ??
        addresses.find(({ states }) => states.length === 0)
    return address ? { lines: address.lines } : null
}
