import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Icon, Text } from "../ui";

export function Benefits() {
  return (
    <View role="list" style={styles.list}>
      {t("paywall.includes").map((benefit) => (
        <View key={benefit} role="listitem" style={styles.row}>
          <Icon glyph={Check} tone="sage" />
          <Text style={styles.words}>{benefit}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.md, marginBottom: space.base, marginTop: space.xs },
  row: { flexDirection: "row", gap: space.md },
  words: { flex: 1 },
});
