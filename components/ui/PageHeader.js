import { StyleSheet, View } from "react-native";
import { space } from "../../src/design";
import { BackButton } from "./BackButton";
import { Text } from "./Text";

/** `back` shows the Back button, `onBack` replaces what it does, and `action` sits by the title. */
export function PageHeader({ action, back, eyebrow, onBack, subtitle, title }) {
  return (
    <View style={styles.header}>
      {back ? <BackButton onPress={onBack} /> : null}
      {eyebrow ? (
        <Text tone="sage" variant="eyebrow">
          {eyebrow}
        </Text>
      ) : null}
      <View style={styles.row}>
        <View style={styles.words}>
          <Text heading={1} variant="title">
            {title}
          </Text>
          {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: space.md, marginBottom: space.xs },
  row: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
});
