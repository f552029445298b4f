import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { formatDuration, formatMoney, formatNumber } from "../../utils/format";
import { Block, Card, Inline, Text } from "../ui";

/** The figures that remain after a slip. A figure whose amount is below 1 is omitted. */
export function RetainedProgress({ currency, freeMinutes, money, resistedCount, streak }) {
  const figures = [
    { amount: freeMinutes, name: "freeTime", value: formatDuration(freeMinutes) },
    { amount: money, name: "money", value: formatMoney(money, currency) },
    { amount: resistedCount, name: "resistedCount", value: formatNumber(resistedCount) },
    { amount: streak, name: "streak", value: t("common.longDuration.days", { count: streak }) },
  ].filter(({ amount }) => amount >= 1);

  if (figures.length === 0) return null;
  return (
    <Block title={t("crisis.slipped.retained")}>
      <Inline>
        {figures.map(({ amount, name, value }) => (
          <Card accessible key={name} style={styles.card}>
            <Text tone="sage" variant="figure">
              {value}
            </Text>
            <Text tone="secondary" variant="label">
              {t(`crisis.slipped.${name}`, { count: amount })}
            </Text>
          </Card>
        ))}
      </Inline>
    </Block>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 0, maxWidth: "100%", minWidth: "48%" },
});
