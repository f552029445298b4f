import { summarizeWeek } from "@leeward/rules/history";
import { memo } from "react";
import { t } from "../../locales";
import { formatNumber } from "../../utils/format";
import { Block, Card, Text } from "../ui";
import { MetricRow } from "./MetricRow";

export const WeekSummary = memo(function WeekSummary({ history, today }) {
  const { checkInCount, resistedCount, slipFreeDayCount, trackedDayCount } = summarizeWeek(
    history,
    today,
  );
  const slipFreeMetric = {
    label: t("progress.week.slipFreeDays"),
    value: t("progress.week.fraction", { part: slipFreeDayCount, total: trackedDayCount }),
  };
  const metrics = [
    ...(trackedDayCount > 0 ? [slipFreeMetric] : []),
    {
      label: t("progress.week.checkIns", { count: checkInCount }),
      value: formatNumber(checkInCount),
    },
    {
      label: t("progress.totals.resisted", { count: resistedCount }),
      value: formatNumber(resistedCount),
    },
  ];
  return (
    <Block title={t("progress.week.title")}>
      <Card>
        <MetricRow metrics={metrics} />
      </Card>
      <Text tone="secondary">
        {t(`progress.week.${getSummaryKey(slipFreeDayCount, trackedDayCount)}`)}
      </Text>
    </Block>
  );
});

function getSummaryKey(slipFreeDayCount, trackedDayCount) {
  if (trackedDayCount === 0) return "notStarted";
  if (slipFreeDayCount === trackedDayCount) return trackedDayCount === 1 ? "firstDay" : "noSlips";
  return slipFreeDayCount > trackedDayCount / 2 ? "fewSlips" : "manySlips";
}
