import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { Icon } from "./Icon";
import { Text } from "./Text";

/** Shows and speaks a sentence about what went wrong, and takes no room without one. */
export function ErrorText({ children: message }) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <View role="alert" style={styles.row}>
      <Icon glyph={CircleAlert} size={18} tone="danger" />
      <Text style={styles.words} tone="danger" variant="label">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: 6 },
  words: { flex: 1 },
});
