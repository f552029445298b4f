import { DAY_MS } from "@leeward/rules/time";
import { button, shown } from "./test.js";

/** The UTC date `dayOffset` days from today, as YYYY-MM-DD. */
export function getDate(dayOffset) {
  return new Date(Date.now() + dayOffset * DAY_MS).toISOString().slice(0, 10);
}

/** The ISO timestamp of `timeOfDay` (HH:mm, UTC) on that date. */
export function getTimestamp(dayOffset, timeOfDay) {
  return `${getDate(dayOffset)}T${timeOfDay}:00.000Z`;
}

export function selectScore(page, question, score) {
  return page
    .getByRole("radiogroup", { name: question })
    .getByRole("radio", { name: String(score) })
    .click();
}

export async function saveCheckIn(page, { craving = 2, mood = 4 } = {}) {
  await selectScore(page, "mood", mood);
  await selectScore(page, "cravings", craving);
  await button(page, /^(Save|Update) check-in$/).click();
  await shown(page, "Checked in for today").waitFor();
}
