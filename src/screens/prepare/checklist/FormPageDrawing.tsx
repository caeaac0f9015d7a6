import type { ReactElement } from "react"
import { G, Path, Rect } from "react-native-svg"
import { Illustration } from "../../../components/feedback/Illustration"
import { PAPER_COLORS } from "../../../config/theme/paper"
import { useTheme } from "../../../context/ThemeContext"
import { ROUTE_LABELS, type Route } from "../../../domain/route"
import { PortraitFigure, PORTRAIT_SIDE } from "../../photo/PortraitFigure"

interface FormPageDrawingProps {
    route: Route
}

// Positions follow application page 1 of the 04-2025 forms, at 20 units to the inch.
const PHOTO_BOX = { x: 8, y: 105, size: 43 }
const FIELD_ROWS = [
    { x: 21, y: 16, width: 89, height: 15 },
    { x: 113, y: 16, width: 48, height: 16 },
    { x: 21, y: 35, width: 89 },
    { x: 21, y: 44, width: 140 },
    { x: 21, y: 53, width: 140 },
    { x: 21, y: 62, width: 140 },
    { x: 9, y: 71, width: 152 },
    { x: 9, y: 80, width: 152 },
    { x: 9, y: 89, width: 152 },
    { x: 9, y: 97, width: 152 },
    { x: 55, y: 111, width: 106 },
    { x: 55, y: 121, width: 106 },
    { x: 55, y: 131, width: 106 },
    { x: 55, y: 141, width: 106 },
]

export function FormPageDrawing({ route }: FormPageDrawingProps): ReactElement {
    const paper = PAPER_COLORS[useTheme().colorScheme]
    const { x, y, size } = PHOTO_BOX
    return (
        <Illustration
            label={`Page 1 of ${ROUTE_LABELS[route].formName}. The photo box is at the left, just above the declaration and signature.`}
            viewBoxWidth={170}
            viewBoxHeight={220}
        >
            <Rect
                x={1}
                y={1}
                width={168}
                height={218}
                rx={5}
                fill={paper.page}
                stroke={paper.pageBorder}
            />
            <Path
                d="M20 14H163V165H7V67H20Z"
                fill={route === "ds5504" ? paper.ds5504Tint : paper.ds82Tint}
            />
            {FIELD_ROWS.map((row, index) => (
                <Rect key={index} height={5} {...row} fill={paper.page} />
            ))}
            <Path
                d="M42 8H132M12 154H158M12 159H140M14 174H104M114 174H158"
                stroke={paper.pageBorder}
                strokeWidth={1.5}
            />
            <Rect
                x={7}
                y={179}
                width={156}
                height={34}
                fill="none"
                stroke={paper.pageBorder}
                strokeWidth={0.6}
            />
            <Path
                d="M123 208H161"
                stroke={paper.staple}
                strokeWidth={6}
                strokeDasharray={[1, 1, 2, 1]}
            />
            <Rect x={x} y={y} width={size} height={size} fill={paper.page} />
            <G transform={`translate(${x} ${y}) scale(${size / PORTRAIT_SIDE})`}>
                <PortraitFigure />
            </G>
            <Rect
                x={x - 1}
                y={y - 1}
                width={size + 2}
                height={size + 2}
                rx={2}
                fill="none"
                stroke={paper.highlightBorder}
                strokeWidth={3.5}
            />
        </Illustration>
    )
}
