import { useEffect, useImperativeHandle, useRef } from "react";
import { Keyboard, ScrollView, TextInput } from "react-native";

// Room for a Field's character count and its hint or error.
const MARGIN_BELOW_INPUT = 48;

/**
 * A ScrollView that scrolls its focused input into view when the keyboard opens.
 * KeyboardAvoidingView only shrinks the viewport, which can leave the input behind the footer.
 */
export function KeyboardScrollView({ ref, ...props }) {
  const scrollViewRef = useRef(null);
  useImperativeHandle(ref, () => scrollViewRef.current, []);

  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidShow", () =>
      scrollToFocusedInput(scrollViewRef.current),
    );
    return () => subscription.remove();
  }, []);

  return <ScrollView keyboardShouldPersistTaps="handled" ref={scrollViewRef} {...props} />;
}

function scrollToFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) return;
  const inputRect = input.getBoundingClientRect();
  const viewportRect = scrollView.getBoundingClientRect();
  const hiddenHeight = inputRect.bottom + MARGIN_BELOW_INPUT - viewportRect.bottom;
  // An input taller than the viewport keeps its first line visible.
  const distance = Math.min(hiddenHeight, inputRect.top - viewportRect.top);
  if (distance > 0) scrollView.scrollTo({ y: scrollView.scrollTop + distance });
}
