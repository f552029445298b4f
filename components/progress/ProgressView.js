import { BelowFold } from "../ui";
import { CheckInTrend } from "./CheckInTrend";
import { CravingPatterns } from "./CravingPatterns";
import { DaySheet } from "./DaySheet";
import { HistoryCalendar } from "./HistoryCalendar";
import { SavingsGoal } from "./SavingsGoal";
import { Totals } from "./Totals";
import { WeekSummary } from "./WeekSummary";

/** Re-renders every minute. The sections that depend only on `history` are memoized. */
export function ProgressView({
  daySheet,
  goal,
  history,
  onSelectDay,
  profile,
  progress,
  today,
  totals,
}) {
  return (
    <>
      <Totals isBeforeQuit={progress.countdownMinutes > 0} {...totals} />
      <WeekSummary history={history} today={today} />
      <HistoryCalendar history={history} onSelectDay={onSelectDay} today={today} />
      <BelowFold>
        <SavingsGoal goal={goal} profile={profile} progress={progress} />
        <CheckInTrend rituals={history.rituals} today={today} />
        <CravingPatterns crisisSessions={history.crisisSessions} slips={history.slips} />
      </BelowFold>
      {daySheet ? <DaySheet {...daySheet} /> : null}
    </>
  );
}
