import type { PhotoMode } from "./source"

/** Points at the ground, in g. The axes run to the screen's right, to its top and out of it. */
export interface Gravity {
    x: number
    y: number
    z: number
}

export type LevelCorrection =
    | "rotate_left"
    | "rotate_right"
    | "tilt_toward"
    | "tilt_away"
    | "raise_right"
    | "raise_left"
    | "raise_top"
    | "lower_top"

export interface LevelReading {
    /** The low-pass filtered samples. */
    gravity: Gravity
    /** Positive when the right edge is low. */
    rollDegrees: number
    /** Positive when the top edge is too far from the user: tipped away, or low when flat. */
    pitchDegrees: number
    /** Null when the phone is level. */
    correction: LevelCorrection | null
}

/** The exit tolerance is wider, so that a hand's tremor does not repeat the haptic. */
const TOLERANCE_DEGREES = { enter: 3, exit: 5 }
const SAMPLE_WEIGHT = 0.4

/** The correction for a positive angle and for a negative angle. */
const CORRECTIONS = {
    standard: { roll: ["rotate_left", "rotate_right"], pitch: ["tilt_toward", "tilt_away"] },
    baby: { roll: ["raise_right", "raise_left"], pitch: ["raise_top", "lower_top"] },
} as const

function filterGravity(previous: Gravity, sample: Gravity): Gravity {
    const filterAxis = (axis: keyof Gravity): number =>
        previous[axis] + (sample[axis] - previous[axis]) * SAMPLE_WEIGHT
    return { x: filterAxis("x"), y: filterAxis("y"), z: filterAxis("z") }
}

function getAngleDegrees(opposite: number, adjacent: number): number {
    return (Math.atan2(opposite, adjacent) * 180) / Math.PI
}

/** The phone is level when upright in `standard` mode, and when flat in `baby` mode. */
export function updateLevel(
    previous: LevelReading | null,
    sample: Gravity,
    mode: PhotoMode,
): LevelReading {
    const gravity = previous ? filterGravity(previous.gravity, sample) : sample
    const { x, y, z } = gravity
    const isFlat = mode === "baby"
    const isUpsideDown = !isFlat && y > Math.abs(z)
    const rollDegrees = getAngleDegrees(x, Math.hypot(y, z) * (isUpsideDown ? -1 : 1))
    const pitchDegrees = isFlat
        ? getAngleDegrees(y, Math.hypot(x, z))
        : getAngleDegrees(-z, Math.hypot(x, y))

    const axis = Math.abs(rollDegrees) > Math.abs(pitchDegrees) ? "roll" : "pitch"
    const errorDegrees = axis === "roll" ? rollDegrees : pitchDegrees
    const tolerance = TOLERANCE_DEGREES[previous?.correction === null ? "exit" : "enter"]
    const correction =
        Math.abs(errorDegrees) <= tolerance
            ? null
            : CORRECTIONS[mode][axis][errorDegrees > 0 ? 0 : 1]
    return { gravity, rollDegrees, pitchDegrees, correction }
}
