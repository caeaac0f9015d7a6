import type { Page } from "@playwright/test"
import { press } from "./fixtures"

export async function importFile(page: Page, mimeType: string, buffer: Buffer) {
    const chooserPromise = page.waitForEvent("filechooser")
    await press(page, "Import")
    await (await chooserPromise).setFiles({ name: "photo", mimeType, buffer })
}

/** Drags a line of the Align screen down, or right for the center line, by `distance` points. */
export async function dragLine(page: Page, name: string, distance: number) {
    const box = await page.getByRole("slider", { name: `${name} line` }).boundingBox()
    if (!box) throw new Error(`The "${name}" line is not visible`)
    const isVertical = box.height > box.width
    const x = box.x + (isVertical ? box.width / 2 : 40)
    const y = box.y + (isVertical ? box.height - 20 : box.height / 2)
    await page.mouse.move(x, y)
    await page.mouse.down()
    await page.mouse.move(x + (isVertical ? distance : 0), y + (isVertical ? 0 : distance), {
        steps: 5,
    })
    await page.mouse.up()
}
