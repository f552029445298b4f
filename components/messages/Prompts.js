import { StyleSheet, View } from "react-native";

import { t } from "../../locales";
import { space } from "../../src/design";
import { formatNumber } from "../../utils/format";
import { Block, Card, Text } from "../ui";

export function Prompts() {
  return (
    <Block title={t("messages.record.promptsTitle")}>
      <Card role="list">
        {t("messages.record.prompts").map((prompt, index) => (
          <View key={prompt} role="listitem" style={styles.prompt}>
            <Text aria-hidden style={styles.number} tone="sage" variant="bodyStrong">
              {formatNumber(index + 1)}
            </Text>
            <Text style={styles.text}>{prompt}</Text>
          </View>
        ))}
      </Card>
    </Block>
  );
}

const styles = StyleSheet.create({
  number: { fontVariant: ["tabular-nums"] },
  prompt: { flexDirection: "row", gap: space.md },
  text: { flex: 1 },
});
