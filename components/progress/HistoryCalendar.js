import { findEarliestDay, summarizeDay } from "@leeward/rules/history";
import { memo, useState } from "react";
import { t } from "../../locales";
import { monthOf, weeksOfMonth } from "../../utils/calendar";
import { formatDate } from "../../utils/format";
import { Block, MonthGrid, Text } from "../ui";
import { CalendarDay } from "./CalendarDay";
import { CalendarLegend } from "./CalendarLegend";

export const HistoryCalendar = memo(function HistoryCalendar({ history, onSelectDay, today }) {
  const [selectedMonth, setSelectedMonth] = useState(null);
  const month = selectedMonth ?? monthOf(today);
  const summaries = weeksOfMonth(month)
    .flat()
    .filter(Boolean)
    .map((day) => summarizeDay(history, day, today));
  const freeDayCount = summaries.filter(({ status }) => status === "free").length;

  function renderDay(day) {
    const summary = summaries.find((candidate) => candidate.day === day);
    return <CalendarDay onPress={() => onSelectDay(day)} summary={summary} today={today} />;
  }

  return (
    <Block title={t("progress.calendar.title")}>
      <MonthGrid
        firstDay={findEarliestDay(history, today)}
        lastDay={today}
        month={month}
        onMonthChange={setSelectedMonth}
        renderDay={renderDay}
      >
        <CalendarLegend />
      </MonthGrid>
      <Text tone="secondary">
        {t("progress.calendar.summary", {
          count: freeDayCount,
          month: formatDate(`${month}-01`, "month"),
        })}
      </Text>
    </Block>
  );
});
