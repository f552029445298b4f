import { shiftDay } from "./days.js";

/** Consecutive check-in days that end today or yesterday, or tomorrow after a flight west. */
export function countStreak(checkInDays, today) {
  const days = new Set(checkInDays);
  return Math.max(...[1, 0, -1].map((offset) => countBackFrom(shiftDay(today, offset), days)));
}

function countBackFrom(lastDay, days) {
  let count = 0;
  while (days.has(shiftDay(lastDay, -count))) count += 1;
  return count;
}

/** A commitment or a lesson alone is no check-in. */
export function isCheckIn(ritual) {
  return Number.isInteger(ritual.mood) || Number.isInteger(ritual.craving);
}
