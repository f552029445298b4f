import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Text } from "./Text";

/** A titled part of a page, with an optional `action` beside the title. */
export function Block({ action, children, title }) {
  return (
    <View style={styles.block}>
      <View style={styles.heading}>
        <Text heading={2} style={styles.title} variant="section">
          {title}
        </Text>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.md, marginTop: space.sm },
  heading: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
});
