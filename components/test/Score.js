import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { formatNumber } from "../../utils/format";
import { Inline, Meter, Pill, Text } from "../ui";

export function Score({ band, score }) {
  return (
    <View style={styles.score}>
      <Inline spread style={styles.row}>
        <Inline style={styles.figure}>
          <Text variant="hero">{formatNumber(score)}</Text>
          <Text tone="secondary">{t("test.result.outOf")}</Text>
        </Inline>
        <Pill label={t(`test.result.bands.${band}`)} />
      </Inline>
      <Meter fill={score / 100} />
      <Text tone="faint" variant="label">
        {t("test.result.estimate")}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: "baseline", gap: space.md },
  row: { alignItems: "flex-end" },
  score: { gap: 10, paddingVertical: space.sm },
});
