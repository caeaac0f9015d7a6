import states from "../data/states.json"
import { normalizeSearchText } from "./text"

export interface State {
    code: string
    name: string
    aliases?: string[]
}

export function findState(stateCode: string | null): State | undefined {
    return states.find((state) => state.code === stateCode)
}

function toSearchKey(text: string): string {
    return normalizeSearchText(text).replaceAll(" ", "")
}

/** Matches names, aliases and postal codes. An exact postal code sorts first. */
export function searchStates(query: string): State[] {
    const queryKey = toSearchKey(query)
    const codeMatch = findState(queryKey.toUpperCase())
    const nameMatches = states.filter(
        (state: State) =>
            state !== codeMatch &&
            [state.name, ...(state.aliases ?? [])].some((name) =>
                toSearchKey(name).includes(queryKey),
            ),
    )
    return codeMatch ? [codeMatch, ...nameMatches] : nameMatches
}
