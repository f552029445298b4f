import Check from "lucide-react-native/icons/check";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Block, Card, Icon, Text } from "../ui";

export function Benefits() {
  return (
    <Block title={t("paywall.includesTitle")}>
      <Card role="list">
        {t("paywall.includes").map((benefit) => (
          <View key={benefit} role="listitem" style={styles.row}>
            <Icon glyph={Check} tone="sage" />
            <Text style={styles.text}>{benefit}</Text>
          </View>
        ))}
      </Card>
    </Block>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: space.md },
  text: { flex: 1 },
});
