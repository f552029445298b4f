import { shiftDay } from "@leeward/rules/days";
import dayjs from "dayjs";
import { getCalendars } from "expo-localization";

const MONDAY = 2;

export function monthOf(day) {
  return day.slice(0, 7);
}

export function dayOfMonth(day) {
  return Number(day.slice(8));
}

export function shiftMonth(month, count) {
  return dayjs(`${month}-01`).add(count, "month").format("YYYY-MM");
}

/** Rows of seven days that start on the phone's first weekday, with null outside the month. */
export function weeksOfMonth(month) {
  const first = dayjs(`${month}-01`);
  // expo-localization counts Sunday as 1, and dayjs as 0.
  const weekStart = (getCalendars()[0].firstWeekday ?? MONDAY) - 1;
  const blanks = (first.day() - weekStart + 7) % 7;
  const length = first.daysInMonth();
  return Array.from({ length: Math.ceil((blanks + length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, weekday) => {
      const offset = week * 7 + weekday - blanks;
      return offset >= 0 && offset < length ? shiftDay(`${month}-01`, offset) : null;
    }),
  );
}
