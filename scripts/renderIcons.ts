import { chromium } from "@playwright/test"
import { LAUNCH_OPTIONS } from "../e2e/support/launchOptions"
import { COLORS } from "../src/config/theme/colors"

interface IconDefinition {
    fileName: string
    size: number
    /** The mark's share of the canvas width. */
    scale: number
    color: string
    background?: string
}

const { primary, onPrimary } = COLORS.light
const ICONS: IconDefinition[] = [
    { fileName: "icon.png", size: 1024, scale: 0.76, color: onPrimary, background: primary },
    { fileName: "adaptive-icon.png", size: 1024, scale: 0.54, color: onPrimary },
    { fileName: "splash-icon.png", size: 1024, scale: 0.66, color: primary },
    { fileName: "splash-icon-dark.png", size: 1024, scale: 0.66, color: COLORS.dark.primary },
    { fileName: "notification-icon.png", size: 96, scale: 0.96, color: onPrimary },
]

/** The passport's details are cut out, because Android draws a notification icon from its alpha. */
function drawMark({ size, scale, color, background = "transparent" }: IconDefinition): string {
    return `<body style="margin:0;background:${background}">
        <svg width="${size}" height="${size}" viewBox="-100 -100 200 200" style="display:block">
            <mask id="cover">
                <rect x="-30" y="-42" width="60" height="84" rx="8" fill="white"/>
                <g fill="none" stroke="black" stroke-width="3" stroke-linecap="round">
                    <circle cy="-9" r="16"/><ellipse cy="-9" rx="7" ry="16"/>
                    <path d="M-16 -9H16M-14 20H14M-8 28H8"/>
                </g>
            </mask>
            <g transform="scale(${scale})" fill="none" stroke="${color}" stroke-width="15">
                <circle r="91" opacity="0.28"/>
                <path d="M0 -91A91 91 0 1 1 -91 0" stroke-linecap="round"/>
                <rect x="-30" y="-42" width="60" height="84" transform="scale(1.25)"
                    fill="${color}" stroke="none" mask="url(#cover)"/>
            </g>
        </svg>
    </body>`
}

async function renderIcons(): Promise<void> {
    const browser = await chromium.launch(LAUNCH_OPTIONS)
    for (const icon of ICONS) {
        const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } })
        await page.setContent(drawMark(icon))
        await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: !icon.background })
    }
    await browser.close()
}

void renderIcons()
