import { moveLandmark } from "../../../domain/photo/framing"
import type { Landmarks, Size } from "../../../domain/photo/geometry"

export type LandmarkName = keyof Landmarks

export const LANDMARK_LABELS: Record<LandmarkName, string> = {
    crownY: "Top of head",
    chinY: "Chin",
    centerX: "Center",
}

/** One nudge, as a fraction of the head's height: about 0.01 in on the print. */
const NUDGE_RATIO = 0.01

interface AlignmentState {
    image: Size
    landmarks: Landmarks
    hasMoved: boolean
    selectedName: LandmarkName
    /** Where the latest drag began. `touchPosition` is in points, along the axis of the drag. */
    dragOrigin: { landmarks: Landmarks; touchPosition: number }
}

export type AlignmentAction =
    | { type: "select"; name: LandmarkName }
    | { type: "startDrag"; name: LandmarkName; touchPosition: number }
    | { type: "drag"; name: LandmarkName; touchPosition: number; scale: number }
    | { type: "nudge"; name: LandmarkName; direction: -1 | 1 }

export function createAlignmentState(image: Size, landmarks: Landmarks): AlignmentState {
    return {
        image,
        landmarks,
        hasMoved: false,
        selectedName: "crownY",
        dragOrigin: { landmarks, touchPosition: 0 },
    }
}

export function reduceAlignment(state: AlignmentState, action: AlignmentAction): AlignmentState {
    const { image, landmarks, dragOrigin } = state
    switch (action.type) {
        case "select":
            return { ...state, selectedName: action.name }
        case "startDrag":
            return {
                ...state,
                selectedName: action.name,
                dragOrigin: { landmarks, touchPosition: action.touchPosition },
            }
        case "drag": {
            const distance = (action.touchPosition - dragOrigin.touchPosition) / action.scale
            return {
                ...state,
                hasMoved: true,
                landmarks: moveLandmark(dragOrigin.landmarks, action.name, distance, image),
            }
        }
        case "nudge": {
            const distance = action.direction * (landmarks.chinY - landmarks.crownY) * NUDGE_RATIO
            return {
                ...state,
                hasMoved: true,
                landmarks: moveLandmark(landmarks, action.name, distance, image),
            }
        }
    }
}
