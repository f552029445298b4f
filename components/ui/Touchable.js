import { Pressable, StyleSheet } from "react-native";
import { motion } from "../../src/design";

/** Anything that can be tapped. `onPress` is called with no arguments. */
export function Touchable({ disabled, onPress, role = "button", style, ...props }) {
  return (
    <Pressable
      disabled={disabled}
      onPress={() => onPress()}
      role={role}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.8, transform: [{ scale: motion.pressScale }] },
});
