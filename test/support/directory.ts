import { enterText, press } from "./renderApp"

/** Requires the country list to be showing. */
export async function openCountry(name: string) {
    await enterText("Search countries", name)
    await press(new RegExp(`^${name},`))
}
