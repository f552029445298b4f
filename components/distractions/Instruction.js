import { StyleSheet } from "react-native";
import { typography } from "../../src/design";
import { Text } from "../ui";

/** Reserves three lines, so that the layout does not shift when the instruction changes. */
export function Instruction({ children }) {
  return (
    <Text centered style={styles.text} variant="figure">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 3 * typography.figure.lineHeight } });
