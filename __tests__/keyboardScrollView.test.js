import { render } from "@testing-library/react-native";
import { createRef } from "react";
import { DeviceEventEmitter, TextInput } from "react-native";
import { KeyboardScrollView } from "../components/ui/KeyboardScrollView";

/** Opens the keyboard over a viewport from y = 50 to 400 that is scrolled by 100. Returns scrollTo. */
function showKeyboard(inputRect, { containsInput = true } = {}) {
  const ref = createRef();
  render(<KeyboardScrollView ref={ref} />);
  Object.assign(ref.current, {
    contains: () => containsInput,
    getBoundingClientRect: () => ({ bottom: 400, top: 50 }),
    scrollTo: jest.fn(),
    scrollTop: 100,
  });
  const input = { getBoundingClientRect: () => inputRect };
  jest.spyOn(TextInput.State, "currentlyFocusedInput").mockReturnValue(input);
  DeviceEventEmitter.emit("keyboardDidShow", {});
  return ref.current.scrollTo;
}

test("an input below the viewport is scrolled into view, with room for its error", () => {
  expect(showKeyboard({ bottom: 500, top: 450 })).toHaveBeenCalledWith({ y: 248 });
});

test("an input taller than the viewport is scrolled to its top", () => {
  expect(showKeyboard({ bottom: 700, top: 200 })).toHaveBeenCalledWith({ y: 250 });
});

test("a visible input causes no scroll", () => {
  expect(showKeyboard({ bottom: 250, top: 200 })).not.toHaveBeenCalled();
});

test("an input of another screen causes no scroll", () => {
  expect(showKeyboard({ bottom: 500, top: 450 }, { containsInput: false })).not.toHaveBeenCalled();
});
