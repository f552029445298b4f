import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Button, Inline, Text } from "../ui";

/** What kept a message from a whole reply, and what can be done about it. */
export function ExchangeStatus({ isOffline, exchange, onEdit, onResend }) {
  const { id, interrupted, status } = exchange;
  const isQueued = status === "queued";
  if (isQueued ? !isOffline : status === "stored" && !interrupted) return null;

  const sentences = [
    interrupted && t("coach.status.interrupted"),
    status !== "stored" && t(`coach.status.${status}`),
  ];
  return (
    <View style={[styles.status, !interrupted && styles.underMessage]}>
      <Text role="alert" style={!interrupted && styles.endAligned} tone="secondary" variant="label">
        {sentences.filter(Boolean).join(" ")}
      </Text>
      <Inline style={!interrupted && styles.endActions}>
        {interrupted ? null : (
          <Button compact label={t("coach.edit")} onPress={() => onEdit(id)} variant="outline" />
        )}
        {isQueued ? null : (
          <Button
            compact
            label={t(interrupted ? "coach.askAgain" : "coach.sendAgain")}
            onPress={() => onResend(id)}
            variant="outline"
          />
        )}
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  endActions: { justifyContent: "flex-end" },
  endAligned: { textAlign: "right" },
  status: { gap: space.sm, marginTop: -space.xs },
  underMessage: { paddingLeft: space.vast },
});
