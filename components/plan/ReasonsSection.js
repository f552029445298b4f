import { router } from "expo-router";
import Heart from "lucide-react-native/icons/heart";
import Pencil from "lucide-react-native/icons/pencil";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Block, Card, Icon, IconButton, IconCard, Text } from "../ui";

export function ReasonsSection({ reasons }) {
  if (reasons.length === 0) {
    return (
      <Block title={t("plan.reasons.title")}>
        <IconCard icon={Heart} onPress={openEditor} {...t("plan.reasons.empty")} />
      </Block>
    );
  }
  return (
    <Block
      action={<IconButton icon={Pencil} label={t("plan.reasons.edit")} onPress={openEditor} />}
      title={t("plan.reasons.title")}
    >
      <Card>
        {reasons.map((reason) => (
          <View key={reason} style={styles.row}>
            <Icon glyph={Heart} size={16} tone="sage" />
            <Text style={styles.text} variant="cardTitle">
              {reason}
            </Text>
          </View>
        ))}
      </Card>
    </Block>
  );
}

function openEditor() {
  router.navigate("/plan/reasons");
}

const styles = StyleSheet.create({
  row: { alignItems: "center", flexDirection: "row", gap: space.md },
  text: { flex: 1 },
});
