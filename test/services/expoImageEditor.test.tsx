import { render, screen } from "@testing-library/react-native"
import { Image as SvgImage } from "react-native-svg"
import { expoImageEditor } from "../../src/services/imageEditor/expoImageEditor"
import { SvgFlattener } from "../../src/services/imageEditor/SvgFlattener"
import { FakeFileStore } from "../fakes/FakeFileStore"
import { settle } from "../support/renderApp"

const IMAGE = { uri: "file:///image", width: 600, height: 600 }
const mockContext = {
    crop: jest.fn(),
    resize: jest.fn(),
    release: jest.fn(),
    renderAsync: async () => ({
        saveAsync: async () => ({ ...IMAGE, base64: "AAAA" }),
        release: jest.fn(),
    }),
}

jest.mock("expo-image-manipulator", () => ({
    SaveFormat: { JPEG: "jpeg", PNG: "png" },
    ImageManipulator: { manipulate: () => mockContext },
}))

async function renderFlattenerHref(): Promise<string> {
    const files = new FakeFileStore()
    render(<SvgFlattener image={IMAGE} files={files} onFlatten={jest.fn()} onError={jest.fn()} />)
    await settle()
    return screen.UNSAFE_getByType(SvgImage).props.href
}

beforeEach(() => mockContext.resize.mockClear())

test.each([
    [1200, [600]],
    [2117, [1059, 600]],
    [6048, [3024, 1512, 756, 600]],
])("a %d px crop shrinks by at most half in each resize", async (size, expectedWidths) => {
    const crop = { x: 0, y: 0, size }
    await expoImageEditor.renderJpeg(IMAGE.uri, { crop, width: 600, quality: 1 })
    expect(mockContext.resize.mock.calls.map(([{ width }]) => width)).toEqual(expectedWidths)
})

test("a second flattening of one image bypasses the image cache", async () => {
    const firstHref = await renderFlattenerHref()
    expect(await renderFlattenerHref()).not.toBe(firstHref)
})
