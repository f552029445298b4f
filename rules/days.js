import dayjs from "dayjs";
import { DAY_MS } from "./time.js";

/** The calendar day, as YYYY-MM-DD, that an instant falls on where this code runs. */
export function localDayOf(instant) {
  return dayjs(instant).format("YYYY-MM-DD");
}

export function localMidnightOf(day) {
  return dayjs(day).valueOf();
}

// Days are stepped in UTC, where each lasts 24 hours, so clock changes cannot skip or repeat one.
export function shiftDay(day, count) {
  return new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(firstDay, secondDay) {
  return (Date.parse(secondDay) - Date.parse(firstDay)) / DAY_MS;
}
