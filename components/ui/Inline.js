import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";

/** A row that wraps when large text needs it to. `spread` pushes its children to both ends. */
export function Inline({ centered, spread, style, ...props }) {
  return (
    <View
      style={[styles.row, centered && styles.centered, spread && styles.spread, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { justifyContent: "center" },
  row: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  spread: { justifyContent: "space-between" },
});
