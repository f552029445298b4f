import ChevronRight from "lucide-react-native/icons/chevron-right";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { Card, Icon, Inline, Pill, Text } from "../ui";

/** Shows `savedText`, or the suggestion for `trigger` when there is none. */
export function IfThenCard({ onPress, savedText, trigger }) {
  const { cue, suggestion } = t(`triggers.${trigger}`);
  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.content}>
        <Text tone="secondary" variant="label">
          {t("plan.ifThen.condition", { cue })}
        </Text>
        <Text variant="cardTitle">{savedText ?? suggestion}</Text>
        {savedText ? null : (
          <Inline style={styles.badge}>
            <Pill label={t("plan.ifThen.suggested")} />
          </Inline>
        )}
      </View>
      <Icon glyph={ChevronRight} size={18} tone="faint" />
    </Card>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: space.xs },
  card: { alignItems: "center", flexDirection: "row" },
  content: { flex: 1, gap: space.xs },
});
