import { fireEvent, render, screen } from "@testing-library/react-native"
import { DeviceEventEmitter, ScrollView, TextInput } from "react-native"
import { FormScrollView } from "../../src/components/layout/FormScrollView"

const VIEWPORT_HEIGHT = 300

function showKeyboard(input: { y: number; height: number }, offsetY = 0) {
    render(<FormScrollView />)
    const scrollView = screen.UNSAFE_getByType(ScrollView)
    fireEvent(scrollView, "layout", { nativeEvent: { layout: { height: VIEWPORT_HEIGHT } } })
    fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y: offsetY } } })
    jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue({
        measureLayout: (_content, onSuccess) => onSuccess(0, input.y, 358, input.height),
    })
    DeviceEventEmitter.emit("keyboardDidShow", {})
}

beforeEach(() => jest.clearAllMocks())

test("a covered input scrolls into view with room for its error", () => {
    showKeyboard({ y: 600, height: 52 })
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 400 })
})

test("an input taller than the viewport keeps its label in view", () => {
    showKeyboard({ y: 600, height: 500 })
    expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 552 })
})

test("a visible input causes no scroll", () => {
    showKeyboard({ y: 600, height: 52 }, 500)
    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled()
})
