import Heart from "lucide-react-native/icons/heart";
import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Card, Icon, Text } from "../ui";

export function ReasonList({ reasons, title }) {
  return (
    <Card>
      {title ? (
        <Text heading={2} tone="sage" variant="eyebrow">
          {title}
        </Text>
      ) : null}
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
  row: { alignItems: "center", flexDirection: "row", gap: space.md },
  text: { flex: 1 },
});
