import Trash from "lucide-react-native/icons/trash";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Card, IconButton, Text } from "../ui";
import { formatSlipTime } from "./formatSlipTime";

export const SlipItem = memo(function SlipItem({ onDelete, slip }) {
  const dateTime = formatSlipTime(slip);
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <Text variant="bodyStrong">{dateTime}</Text>
        {slip.note ? <Text tone="secondary">{slip.note}</Text> : null}
      </View>
      <IconButton
        icon={Trash}
        label={t("slips.list.delete", { dateTime })}
        onPress={() => onDelete(slip)}
        variant="plain"
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    alignItems: "center",
    flexDirection: "row",
    gap: space.xs,
    paddingRight: space.xs,
    paddingVertical: space.md,
  },
  text: { flex: 1 },
});
