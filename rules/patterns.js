import { TRIGGERS } from "./choices.js";
import { MINUTE_MS } from "./time.js";

export const CRAVINGS_FOR_A_PATTERN = 8;
const RECENT_CRAVINGS = 60;

const DAYS_FOR_A_PATTERN = 3;
const MIN_Z_SCORE = 4;
const SAME_CRAVING_MS = 15 * MINUTE_MS;
const WAKING_HOURS = 16;

/**
 * The latest cravings as `{at, trigger}`, from lists that are oldest first. Each crisis is one,
 * and so is each slip, unless it is how a crisis ended.
 */
export function listCravings(crisisSessions, slips) {
  const crises = crisisSessions.slice(-RECENT_CRAVINGS);
  const slipTimes = slips.slice(-RECENT_CRAVINGS).map(({ at }) => Date.parse(at));
  const cravings = crises.map(({ endedAt, outcome, startedAt, trigger }) => {
    const at = Date.parse(startedAt);
    if (outcome !== "resisted") {
      const until = Date.parse(endedAt) + SAME_CRAVING_MS;
      const own = slipTimes.findIndex((time) => time >= at && time <= until);
      if (own !== -1) slipTimes.splice(own, 1);
    }
    return { at, trigger: trigger ?? null };
  });
  return [...cravings, ...slipTimes.map((at) => ({ at, trigger: null }))]
    .sort((first, second) => first.at - second.at)
    .slice(-RECENT_CRAVINGS);
}

/** `{hour}` on the local clock when cravings gather around one time of day, or else null. */
export function findHardestTime(crisisSessions, slips) {
  const { peak } = tallyHours(listCravings(crisisSessions, slips));
  return peak === null ? null : { hour: peak };
}

/** Cravings in each of the 24 local hours, and the `peak` hour if it is a pattern. */
export function tallyHours(cravings) {
  const hours = Array.from({ length: 24 }, () => []);
  for (const craving of cravings) hours[new Date(craving.at).getHours()].push(craving);

  // Hours are judged in pairs, so that cravings either side of six o'clock count together.
  const pairs = hours.map((own, hour) => [...own, ...hours[(hour + 1) % 24]]);
  const most = Math.max(...pairs.map(({ length }) => length));
  const first = pairs.findIndex(({ length }) => length === most);
  const second = (first + 1) % 24;
  const busier = hours[second].length > hours[first].length ? second : first;

  return {
    counts: hours.map(({ length }) => length),
    peak: isSignificant(pairs[first], cravings.length, 2 / WAKING_HOURS) ? busier : null,
  };
}

/** `{count, name}` for each trigger named, commonest first, and the `leader` if it is a pattern. */
export function tallyTriggers(cravings) {
  const named = cravings.filter(({ trigger }) => trigger);
  const groups = TRIGGERS.map((name) => named.filter(({ trigger }) => trigger === name)).sort(
    (first, second) => second.length - first.length,
  );
  const [top, next] = groups;
  const leads = top.length > next.length && isSignificant(top, named.length, 1 / TRIGGERS.length);

  return {
    counts: groups
      .filter(({ length }) => length > 0)
      .map((group) => ({ count: group.length, name: group[0].trigger })),
    leader: leads ? top[0].trigger : null,
  };
}

/**
 * True if `group` spans several days and is well above the binomial mean for `totalCount` trials at
 * `probability`. MIN_Z_SCORE is high because `group` is the largest of many candidates.
 */
function isSignificant(group, totalCount, probability) {
  const days = new Set(group.map(({ at }) => new Date(at).setHours(0, 0, 0, 0)));
  const expectedCount = totalCount * probability;
  const standardDeviation = Math.sqrt(expectedCount * (1 - probability));
  return (
    totalCount >= CRAVINGS_FOR_A_PATTERN &&
    days.size >= DAYS_FOR_A_PATTERN &&
    group.length >= expectedCount + MIN_Z_SCORE * standardDeviation
  );
}
