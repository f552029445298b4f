import dayjs from "dayjs";
import { measureProgress } from "./progress.js";

/** Returns the epoch milliseconds of `hour`:`minute` on `day` (YYYY-MM-DD) in the local zone. */
export function getLocalTimestamp(day, { hour, minute }) {
  return dayjs(day).hour(hour).minute(minute).valueOf();
}

/** Returns the timer's whole minutes at `timestamp`, ignoring slips at or after `timestamp`. */
export function getFreeMinutesBefore(timestamp, { quitAt, slipTimes }) {
  const earlierSlipTimes = slipTimes.filter((slipTime) => slipTime < timestamp);
  return measureProgress({ quitAt, slipTimes: earlierSlipTimes }, timestamp).minutes;
}
