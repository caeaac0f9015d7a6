import { updateLevel, type Gravity, type LevelReading } from "../../../src/domain/photo/level"

function createRolledGravity(rollDegrees: number): Gravity {
    const radians = (rollDegrees * Math.PI) / 180
    return { x: Math.sin(radians), y: -Math.cos(radians), z: 0 }
}

function readLevel(rollsDegrees: number[]) {
    return rollsDegrees.reduce<LevelReading | null>(
        (previous, roll) => updateLevel(previous, createRolledGravity(roll), "standard"),
        null,
    )
}

test.each([
    ["upright", { x: 0, y: -1, z: 0 }, null],
    ["leaning right", { x: 0.2, y: -0.98, z: 0 }, "rotate_left"],
    ["leaning left", { x: -0.2, y: -0.98, z: 0 }, "rotate_right"],
    ["pointing down", { x: 0, y: -0.98, z: -0.2 }, "tilt_toward"],
    ["pointing up", { x: 0, y: -0.98, z: 0.2 }, "tilt_away"],
    ["flat", { x: 0, y: 0.01, z: -1 }, "tilt_toward"],
    ["upside down", { x: 0.01, y: 1, z: 0 }, "rotate_left"],
])(
    "in standard mode, a phone that is %s (%j) has the correction %s",
    (_pose, gravity, expected) => {
        expect(updateLevel(null, gravity, "standard").correction).toBe(expected)
    },
)

test.each([
    ["flat", { x: 0, y: 0, z: -1 }, null],
    ["low on the right", { x: 0.2, y: 0, z: -0.98 }, "raise_right"],
    ["low on the left", { x: -0.2, y: 0, z: -0.98 }, "raise_left"],
    ["low at the top", { x: 0, y: 0.2, z: -0.98 }, "raise_top"],
    ["upright", { x: 0, y: -1, z: 0 }, "lower_top"],
])("in baby mode, a phone that is %s (%j) has the correction %s", (_pose, gravity, expected) => {
    expect(updateLevel(null, gravity, "baby").correction).toBe(expected)
})

test("a phone that settles at 4 degrees from a tilt is not level", () => {
    expect(readLevel([10, ...Array(20).fill(4)])?.correction).toBe("rotate_left")
})

test("a level phone that drifts to 4 degrees stays level", () => {
    expect(readLevel([0, ...Array(20).fill(4)])?.correction).toBeNull()
})

test("one noisy sample does not end the level state", () => {
    expect(readLevel([0, 10])?.correction).toBeNull()
})
