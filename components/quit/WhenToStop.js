import { shiftDay } from "@leeward/rules/days";
import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { DayPicker, Option, OptionGroup } from "../ui";

export function WhenToStop({ day, lastDay, onChange, today }) {
  const later = day > today;
  return (
    <>
      <OptionGroup label={t("quit.when")}>
        <Option
          detail={t("quit.todayDetail")}
          label={t("quit.today")}
          onPress={() => onChange(today)}
          selected={!later}
        />
        <Option
          detail={later ? formatDate(day, "weekdayDay") : t("quit.laterDetail")}
          label={t("quit.later")}
          onPress={() => onChange(later ? day : shiftDay(today, 1))}
          selected={later}
        />
      </OptionGroup>
      {later ? (
        <DayPicker firstDay={today} lastDay={lastDay} onChange={onChange} value={day} />
      ) : null}
    </>
  );
}
