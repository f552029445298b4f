import Heart from "lucide-react-native/icons/heart";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Card, Icon, Text } from "../ui";

export function ReasonList({ reasons }) {
  return (
    <Card style={styles.card}>
      <Text heading={2} tone="sage" variant="eyebrow">
        {t("crisis.distractions.reasons")}
      </Text>
      {reasons.map((reason, index) => (
        <View key={index} style={styles.row}>
          <Icon glyph={Heart} size={16} tone="sage" />
          <Text style={styles.text} variant="cardTitle">
            {reason}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { alignItems: "center", flexDirection: "row", gap: space.sm },
  text: { flex: 1 },
});
