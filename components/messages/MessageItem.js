import Ellipsis from "lucide-react-native/icons/ellipsis";
import Play from "lucide-react-native/icons/play";
import { StyleSheet, View } from "react-native";

import { t } from "../../locales";
import { space } from "../../src/design";
import { formatDate } from "../../utils/format";
import { formatPlayTime } from "../../utils/playTime";
import { Card, IconButton, IconTile, Text, Touchable } from "../ui";

export function MessageItem({ isNewest, message, onOpen }) {
  const { createdAt, durationSec, kind, title } = message;
  return (
    <Card style={styles.card}>
      <Touchable
        accessibilityHint={t("messages.item.hint")}
        onPress={() => onOpen(message, "play")}
        style={styles.playArea}
      >
        <IconTile icon={Play} round />
        <View style={styles.labels}>
          <Text variant="cardTitle">{title}</Text>
          <Text tone="faint" variant="label">
            {t("messages.item.detail", {
              day: formatDate(createdAt, "shortDay"),
              kind: t(`messages.kinds.${kind}`),
              length: formatPlayTime(durationSec),
            })}
          </Text>
          {isNewest ? (
            <Text tone="sage" variant="labelStrong">
              {t("messages.item.newest")}
            </Text>
          ) : null}
        </View>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        label={t("messages.item.options", { title })}
        onPress={() => onOpen(message, "options")}
        variant="plain"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: 0, padding: 0, paddingRight: space.sm },
  playArea: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: space.md,
    paddingLeft: space.base,
    paddingVertical: 14,
  },
  labels: { flex: 1, gap: 2 },
});
