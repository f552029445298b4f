import { DAY_MINUTES } from "./time.js";

export const MILESTONES = [
  { id: "20m", offsetMinutes: 20 },
  { id: "8h", offsetMinutes: 8 * 60 },
  { id: "24h", offsetMinutes: DAY_MINUTES },
  { id: "48h", offsetMinutes: 2 * DAY_MINUTES },
  { id: "72h", offsetMinutes: 3 * DAY_MINUTES },
  { id: "2w", offsetMinutes: 14 * DAY_MINUTES },
  { id: "1mo", offsetMinutes: 30 * DAY_MINUTES },
  { id: "3mo", offsetMinutes: 90 * DAY_MINUTES },
  { id: "9mo", offsetMinutes: 270 * DAY_MINUTES },
  { id: "1y", offsetMinutes: 365 * DAY_MINUTES },
];

/** Every milestone as it stands after this many smoke-free minutes. */
export function trackMilestones(minutes) {
  return MILESTONES.map((milestone) => ({
    ...milestone,
    fill: Math.min(1, minutes / milestone.offsetMinutes),
    minutesLeft: Math.max(0, milestone.offsetMinutes - minutes),
    unlocked: minutes >= milestone.offsetMinutes,
  }));
}
