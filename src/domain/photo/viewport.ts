import type { Landmarks, Size } from "./geometry"
import type { Rectangle } from "./rgbaImage"

/** The side of the zoomed region, in head heights. */
const ZOOM_REGION_RATIO = 1.9

/** Maps an image coordinate to a view coordinate: `value * scale + offset`. */
export interface Viewport {
    scale: number
    offsetX: number
    offsetY: number
}

/** Returns the viewport that centers `region` of an image in `view` at the largest scale. */
export function fitViewport(region: Rectangle, view: Size): Viewport {
    const scale = Math.min(view.width / region.width, view.height / region.height)
    return {
        scale,
        offsetX: view.width / 2 - (region.x + region.width / 2) * scale,
        offsetY: view.height / 2 - (region.y + region.height / 2) * scale,
    }
}

export function getHeadRegion({ crownY, chinY, centerX }: Landmarks): Rectangle {
    const side = (chinY - crownY) * ZOOM_REGION_RATIO
    return { x: centerX - side / 2, y: (crownY + chinY - side) / 2, width: side, height: side }
}
