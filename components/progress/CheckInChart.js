import { MIN_TREND_CHECK_INS } from "@leeward/rules/checkInTrend";
import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { Card, Inline, Text } from "../ui";
import { ScoreLineChart } from "./ScoreLineChart";

/** The props are the result of `computeCheckInTrend`. */
export function CheckInChart({ craving, firstDay, lastDay, mood }) {
  const [start, end] = [firstDay, lastDay].map((day) => formatDate(day, "date"));
  const summary = describeDirections(craving.direction, mood.direction);
  return (
    <>
      <Card
        accessible
        aria-label={t("progress.trend.chartLabel", { end, start, summary })}
        role="img"
      >
        <ScoreLineChart label={t("progress.trend.mood.name")} points={mood.points} tone="sage" />
        <ScoreLineChart
          label={t("progress.trend.craving.name")}
          points={craving.points}
          tone="secondary"
        />
        <Inline spread>
          <Text tone="faint" variant="label">
            {start}
          </Text>
          <Text tone="faint" variant="label">
            {end}
          </Text>
        </Inline>
      </Card>
      <Text tone="secondary">{summary}</Text>
    </>
  );
}

function describeDirections(cravingDirection, moodDirection) {
  if (!cravingDirection || !moodDirection) {
    return t("progress.trend.insufficientData", { minimum: MIN_TREND_CHECK_INS });
  }
  return t("progress.trend.summary", {
    craving: t(`progress.trend.craving.${cravingDirection}`),
    mood: t(`progress.trend.mood.${moodDirection}`),
  });
}
