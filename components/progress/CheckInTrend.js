import { computeCheckInTrend, RECENT_TREND_DAYS } from "@leeward/rules/checkInTrend";
import { shiftDay } from "@leeward/rules/days";
import { isCheckIn } from "@leeward/rules/streak";
import { router } from "expo-router";
import ChartLine from "lucide-react-native/icons/chart-line";
import { memo, useState } from "react";
import { t } from "../../locales";
import { Block, Chip, IconCard, OptionGroup } from "../ui";
import { CheckInChart } from "./CheckInChart";

const RANGES = ["recent", "all"];

export const CheckInTrend = memo(function CheckInTrend({ rituals, today }) {
  const [range, setRange] = useState("recent");
  const cutoffDay = shiftDay(today, -RECENT_TREND_DAYS);
  const checkIns = rituals.filter(isCheckIn);
  const recentCheckIns = checkIns.filter(({ date }) => date > cutoffDay);
  const hasOlderCheckIns = checkIns.length > recentCheckIns.length;
  const trend = computeCheckInTrend(range === "all" ? checkIns : recentCheckIns);

  return (
    <Block title={t("progress.trend.title")}>
      {hasOlderCheckIns ? (
        <OptionGroup label={t("progress.trend.rangeLabel")} wrap>
          {RANGES.map((value) => (
            <Chip
              key={value}
              label={t(`progress.trend.ranges.${value}`)}
              onPress={() => setRange(value)}
              selected={value === range}
            />
          ))}
        </OptionGroup>
      ) : null}
      {trend ? (
        <CheckInChart {...trend} />
      ) : (
        <IconCard
          icon={ChartLine}
          onPress={() => router.navigate("/ritual")}
          {...t("progress.trend.empty")}
        />
      )}
    </Block>
  );
});
