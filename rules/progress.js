import { DAY_MINUTES, MINUTE_MS } from "./time.js";

export const LIFE_MINUTES_PER_UNIT = 11;
const SLIPS_THAT_EMPTY_SAVINGS = 10;

/**
 * The ring and its counters at `now`. The timer runs from the latest slip. Money runs from the
 * quit date, and each slip since then takes a tenth off it.
 */
export function measureProgress({ quitAt, slipTimes, costPerDay, dailyUnits }, now) {
  const slips = slipTimes.filter((at) => at >= quitAt);
  const since = slips.reduce((latest, at) => Math.max(latest, at), quitAt);
  const minutes = wholeMinutesBetween(since, now);
  const moneyMinutes = wholeMinutesBetween(quitAt, now);
  const tenthsKept = Math.max(0, SLIPS_THAT_EMPTY_SAVINGS - slips.length);

  return {
    countdownMinutes: Math.max(0, Math.ceil((quitAt - now) / MINUTE_MS)),
    days: Math.floor(minutes / DAY_MINUTES),
    lifeMinutes: (LIFE_MINUTES_PER_UNIT * dailyUnits * minutes) / DAY_MINUTES,
    minutes,
    money: (costPerDay * moneyMinutes * tenthsKept) / (DAY_MINUTES * SLIPS_THAT_EMPTY_SAVINGS),
    moneyMinutes,
    moneyShare: tenthsKept / SLIPS_THAT_EMPTY_SAVINGS,
    ringFill: (minutes % DAY_MINUTES) / DAY_MINUTES,
    since,
    slipCount: slips.length,
  };
}

function wholeMinutesBetween(start, end) {
  return Math.max(0, Math.floor((end - start) / MINUTE_MS));
}
