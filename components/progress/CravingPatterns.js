import {
  CRAVINGS_FOR_A_PATTERN,
  listCravings,
  tallyHours,
  tallyTriggers,
} from "@leeward/rules/patterns";
import { router } from "expo-router";
import Bell from "lucide-react-native/icons/bell";
import Clock from "lucide-react-native/icons/clock";
import { memo } from "react";
import { t } from "../../locales";
import { formatNumber, formatTimeOfDay } from "../../utils/format";
import { BarChart, Block, Card, IconCard, Text } from "../ui";
import { HourHistogram } from "./HourHistogram";

export const CravingPatterns = memo(function CravingPatterns({ crisisSessions, slips }) {
  const cravings = listCravings(crisisSessions, slips);
  if (cravings.length === 0) {
    return (
      <Block title={t("progress.cravings.title")}>
        <IconCard icon={Clock} {...t("progress.cravings.empty")} />
      </Block>
    );
  }
  return (
    <>
      <CravingsByHour cravings={cravings} />
      <CravingsByTrigger cravings={cravings} />
      <Text tone="faint" variant="label">
        {t("progress.cravings.sampleSize", { count: cravings.length })}
      </Text>
    </>
  );
});

function CravingsByHour({ cravings }) {
  const { counts, peak: peakHour } = tallyHours(cravings);
  const time = peakHour === null ? null : formatTimeOfDay({ hour: peakHour, minute: 0 });
  const summary = time
    ? t("progress.cravings.byHour.pattern", { time })
    : describeNoPattern("byHour", cravings.length);
  return (
    <Block title={t("progress.cravings.byHour.title")}>
      <HourHistogram
        counts={counts}
        label={t("progress.cravings.byHour.chartLabel", { summary })}
        peakHour={peakHour}
      />
      <Text tone="secondary">{summary}</Text>
      {time ? (
        <IconCard
          detail={t("progress.cravings.byHour.reminderDetail")}
          icon={Bell}
          onPress={() => router.navigate("/settings/notifications")}
          title={t("progress.cravings.byHour.reminderTitle", { time })}
        />
      ) : null}
    </Block>
  );
}

function CravingsByTrigger({ cravings }) {
  const { counts, leader: topTrigger } = tallyTriggers(cravings);
  const title = t("progress.cravings.byTrigger.title");
  if (counts.length === 0) {
    return (
      <Block title={title}>
        <Text tone="secondary">{t("progress.cravings.byTrigger.empty")}</Text>
      </Block>
    );
  }

  const taggedCount = cravings.filter(({ trigger }) => trigger).length;
  const bars = counts.map(({ count, name }) => ({
    fill: count / taggedCount,
    label: t(`triggers.${name}.name`),
    value: formatNumber(count),
  }));
  const list = bars.map(({ label, value }) => `${label} ${value}`).join(", ");
  const summary = topTrigger
    ? t("progress.cravings.byTrigger.pattern", { trigger: t(`triggers.${topTrigger}.noun`) })
    : describeNoPattern("byTrigger", taggedCount);
  return (
    <Block title={title}>
      <Card>
        <BarChart bars={bars} spoken={t("progress.cravings.byTrigger.chartLabel", { list })} />
      </Card>
      <Text tone="secondary">{summary}</Text>
    </Block>
  );
}

function describeNoPattern(chartKey, sampleSize) {
  const key = sampleSize < CRAVINGS_FOR_A_PATTERN ? "insufficientData" : "noPattern";
  return t(`progress.cravings.${chartKey}.${key}`);
}
