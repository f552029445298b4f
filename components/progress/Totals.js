import { DAY_MINUTES } from "@leeward/rules/time";
import { StyleSheet, View } from "react-native";
import { t } from "../../locales";
import { space } from "../../src/design";
import { formatDate, formatNumber } from "../../utils/format";
import { Divider, Inline, Text } from "../ui";
import { MetricRow } from "./MetricRow";

export function Totals({
  isBeforeQuit,
  longestEndedAt,
  longestMinutes,
  longestStreak,
  resistedCount,
  totalDays,
}) {
  const { amount, unit } = toLargestUnit(longestMinutes);
  const unitLabel = t(`progress.totals.${unit}`, { count: amount });
  const caption = describeLongestRun(longestEndedAt, isBeforeQuit);
  return (
    <>
      <View
        accessible
        aria-label={t("progress.totals.longestRunLabel", { amount, caption, unit: unitLabel })}
        role="group"
        style={styles.longestRun}
      >
        <Text tone="sage" variant="eyebrow">
          {t("progress.totals.longestRun")}
        </Text>
        <Inline style={styles.duration}>
          <Text variant="hero">{formatNumber(amount)}</Text>
          <Text tone="secondary" variant="section">
            {unitLabel}
          </Text>
        </Inline>
        <Text tone="secondary">{caption}</Text>
      </View>
      <Divider />
      <MetricRow
        metrics={[
          {
            label: t("progress.totals.totalDays", { count: totalDays }),
            value: formatNumber(totalDays),
          },
          { label: t("progress.totals.longestStreak"), value: formatNumber(longestStreak) },
          {
            label: t("progress.totals.resisted", { count: resistedCount }),
            value: formatNumber(resistedCount),
          },
        ]}
      />
      <Divider />
    </>
  );
}

function toLargestUnit(minutes) {
  if (minutes >= DAY_MINUTES) return { amount: Math.floor(minutes / DAY_MINUTES), unit: "days" };
  if (minutes >= 60) return { amount: Math.floor(minutes / 60), unit: "hours" };
  return { amount: minutes, unit: "minutes" };
}

function describeLongestRun(endedAt, isBeforeQuit) {
  if (endedAt) return t("progress.totals.ended", { day: formatDate(endedAt, "date") });
  return t(isBeforeQuit ? "progress.totals.notStarted" : "progress.totals.current");
}

const styles = StyleSheet.create({
  duration: { alignItems: "baseline", columnGap: space.md },
  longestRun: { gap: space.xs, paddingBottom: space.xs, paddingTop: space.md },
});
