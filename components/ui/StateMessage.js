import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { Button } from "./Button";
import { IconTile } from "./IconTile";
import { Text } from "./Text";

/** What stands in for content that is not there: an icon, a title, a sentence and one action. */
export function StateMessage({ actionLabel, body, busy, icon, onAction, title }) {
  return (
    <View style={styles.message}>
      <IconTile icon={icon} round size={56} />
      <Text centered heading={2} style={styles.spaced} variant="section">
        {title}
      </Text>
      <Text centered style={styles.body} tone="secondary">
        {body}
      </Text>
      {onAction ? (
        <Button busy={busy} compact label={actionLabel} onPress={onAction} style={styles.spaced} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  body: { maxWidth: 320 },
  message: {
    alignItems: "center",
    flexGrow: 1,
    gap: space.sm,
    justifyContent: "center",
    paddingVertical: space.xl,
  },
  spaced: { marginTop: space.sm },
});
