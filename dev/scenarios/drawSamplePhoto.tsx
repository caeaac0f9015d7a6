import { useEffect, type ComponentProps, type ReactElement } from "react"
import { AppRegistry } from "react-native"
import Svg, { Rect } from "react-native-svg"
import { PORTRAIT_COLORS } from "../../src/config/theme/portrait"
import { PortraitFigure } from "../../src/screens/photo/PortraitFigure"

export interface SampleAppearance extends ComponentProps<typeof PortraitFigure> {
    wallColor?: string
    hasSideShadow?: boolean
}

const WIDTH = 1200
const HEIGHT = 1600
/** The figure's square covers the crop of `buildPhotoDraft`. */
const VIEW_BOX = "-50 -100 300 400"
const GRAIN_AMPLITUDE = 6

function renderSvg({
    wallColor = PORTRAIT_COLORS.wall,
    hasSideShadow,
    ...figure
}: SampleAppearance): Promise<string> {
    // react-native-web renders only into an element of the document.
    const container = document.body.appendChild(document.createElement("div"))
    return new Promise((resolve) => {
        function SamplePhoto(): ReactElement {
            useEffect(() => {
                const svg = container.querySelector("svg")
                if (svg) resolve(new XMLSerializer().serializeToString(svg))
                container.remove()
            }, [])
            const shirtColor = figure.isBaby ? PORTRAIT_COLORS.babyShirt : PORTRAIT_COLORS.shirt
            const shirtX = figure.isBaby ? 28 : 12
            return (
                <Svg width={WIDTH} height={HEIGHT} viewBox={VIEW_BOX}>
                    <Rect x={-50} y={-100} width={300} height={400} fill={wallColor} />
                    <Rect
                        x={shirtX}
                        y={199}
                        width={200 - 2 * shirtX}
                        height={101}
                        fill={shirtColor}
                    />
                    <PortraitFigure {...figure} />
                    {hasSideShadow && (
                        <Rect x={-50} y={-100} width={146} height={400} opacity={0.35} />
                    )}
                </Svg>
            )
        }
        AppRegistry.registerComponent("SamplePhoto", () => SamplePhoto)
        AppRegistry.runApplication("SamplePhoto", { rootTag: container })
    })
}

/** Grain gives the drawing a camera photo's file size, which the online file has limits on. */
function addGrain(context: OffscreenCanvasRenderingContext2D): void {
    const image = context.getImageData(0, 0, WIDTH, HEIGHT)
    const { data } = image
    for (let offset = 0; offset < data.length; offset += 4) {
        const grain = (Math.random() - 0.5) * GRAIN_AMPLITUDE
        for (let index = offset; index < offset + 3; index++)
            data[index] = (data[index] ?? 0) + grain
    }
    context.putImageData(image, 0, 0)
}

/** Returns the object URL of a 1200 x 1600 px JPEG of the drawn figure. */
export async function drawSamplePhoto(appearance: SampleAppearance): Promise<string> {
    const image = new Image()
    image.src = `data:image/svg+xml,${encodeURIComponent(await renderSvg(appearance))}`
    await image.decode()
    const canvas = new OffscreenCanvas(WIDTH, HEIGHT)
    const context = canvas.getContext("2d")
    if (!context) throw new Error("OffscreenCanvas has no 2d context")
    context.drawImage(image, 0, 0)
    addGrain(context)
    return URL.createObjectURL(await canvas.convertToBlob({ type: "image/jpeg", quality: 0.92 }))
}
