import { StyleSheet } from "react-native";
import { space, TOUCH_TARGET } from "../../src/design";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

export function TextLink({ label, onPress }) {
  return (
    <Touchable onPress={onPress} role="link" style={styles.link}>
      <Text style={styles.label} tone="secondary" variant="label">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  label: { textDecorationLine: "underline" },
  link: {
    alignItems: "center",
    justifyContent: "center",
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.xs,
  },
});
