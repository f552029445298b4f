import { localDayOf, shiftDay } from "@leeward/rules/days";
import { MILESTONES } from "@leeward/rules/milestones";
import { isCheckIn } from "@leeward/rules/streak";
import { MINUTE_MS } from "@leeward/rules/time";
import dayjs from "dayjs";
import { REMINDER_KINDS, REMINDERS_PER_KIND } from "./kinds";

const HEADS_UP_MINUTES = 15;
const NIGHT = { endHour: 8, startHour: 22 };
const AFTER_THE_NIGHT = { hour: 9, minute: 0 };

const PLANNERS = {
  evening: ({ rituals, times }, now) =>
    planDailyReminders(times.evening, now, rituals.filter(isCheckIn)),
  headsUp: ({ hardestTime, quitAt }, now) =>
    hardestTime ? planDailyReminders(headsUpTimeFor(hardestTime), Math.max(now, quitAt), []) : [],
  milestone: ({ since }) => milestonesFrom(since),
  morning: ({ rituals, times }, now) =>
    planDailyReminders(times.morning, now, rituals.filter(isCommitment)),
};

/**
 * Every reminder to come, as `{kind, time, milestoneId?}`, with times of day read in the phone's
 * zone. `since` is when the timer last started. None falls after `until`, so they stop with the
 * subscription even if the app is never opened again.
 */
export function planReminders(situation, now) {
  return REMINDER_KINDS.filter((kind) => situation.switches[kind])
    .flatMap((kind) => PLANNERS[kind](situation, now).map((reminder) => ({ kind, ...reminder })))
    .filter(({ time }) => time > now && time < situation.until);
}

export function headsUpTimeFor({ hour }) {
  return { hour: (hour + 23) % 24, minute: 60 - HEADS_UP_MINUTES };
}

/** One reminder a day at `timeOfDay` after `startTime`, except on the dates of `completedRituals`. */
function planDailyReminders(timeOfDay, startTime, completedRituals) {
  const firstDay = localDayOf(startTime);
  const completedDays = new Set(completedRituals.map(({ date }) => date));
  return Array.from({ length: REMINDERS_PER_KIND }, (_, dayOffset) => shiftDay(firstDay, dayOffset))
    .filter((day) => !completedDays.has(day))
    .map((day) => ({ time: instantOn(day, timeOfDay) }))
    .filter(({ time }) => time > startTime);
}

// One that waited out the night is dropped if the next is due by then.
function milestonesFrom(since) {
  return MILESTONES.map(({ id, offsetMinutes }) => ({
    milestoneId: id,
    time: outsideTheNight(since + offsetMinutes * MINUTE_MS),
  })).filter(({ time }, index, all) => time < (all[index + 1]?.time ?? Infinity));
}

function outsideTheNight(time) {
  const hour = dayjs(time).hour();
  if (hour >= NIGHT.endHour && hour < NIGHT.startHour) return time;
  return instantOn(shiftDay(localDayOf(time), hour < NIGHT.endHour ? 0 : 1), AFTER_THE_NIGHT);
}

function instantOn(day, { hour, minute }) {
  return dayjs(day).hour(hour).minute(minute).valueOf();
}

function isCommitment({ committed }) {
  return committed;
}
