import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";

/** Centers `children` vertically in the remaining height of a Screen. */
export function CenteredContent({ children }) {
  return <View style={styles.container}>{children}</View>;
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: space.base, justifyContent: "center" },
});
