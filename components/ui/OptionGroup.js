import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";

/** Names a set of Options or, laid out in wrapping rows, of Chips. */
export function OptionGroup({ children, label, multiple, wrap }) {
  return (
    <View
      aria-label={label}
      role={multiple ? "group" : "radiogroup"}
      style={wrap ? styles.rows : styles.list}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md },
  rows: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
});
