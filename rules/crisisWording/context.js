import { isDenied, isDeniedAfter } from "./denial.js";
import { FULL_STOP, PAUSE } from "./wordIndex.js";

const REACH = { beside: 5, excuse: 9, ongoing: 14 };

/** Whether a match is neither denied nor set in the distant past or a feared future. */
export function isMeant(find, topic, { end, start }) {
  if (isDenied(find, start) || isDeniedAfter(find, end)) return false;
  return !isExcused(find, topic, start, end) || isOngoing(find, start, end);
}

/** Whether one of the phrases is a few words away, in the same clause. */
export function isBeside(find, phrases, { end, start }) {
  const scope = { reach: REACH.beside, stops: find(`${PAUSE}|@contrast|@conjunction`) };
  return surrounds(find(phrases), find(phrases), scope, start, end);
}

// An excuse reaches no further than its sentence, or a word such as "but" or "today".
function isExcused(find, { EXCUSES_AFTER, EXCUSES_BEFORE }, start, end) {
  const scope = { reach: REACH.excuse, stops: find(`${FULL_STOP}|@contrast|@present`) };
  return surrounds(find(EXCUSES_BEFORE), find(EXCUSES_AFTER), scope, start, end);
}

function surrounds(before, after, scope, start, end) {
  return (
    reaches(before, scope, start, -1) ||
    startsWithin(after, start, end) ||
    reaches(after, scope, end - 1, 1)
  );
}

function reaches(matches, { reach, stops }, from, direction) {
  for (let distance = 0; distance <= reach; distance += 1) {
    const at = from + distance * direction;
    if (matches.has(at)) return true;
    if (stops.has(at)) return false;
  }
  return false;
}

function isOngoing(find, start, end) {
  return startsWithin(find("@ongoing"), start - 2, end + REACH.ongoing);
}

function startsWithin(matches, from, to) {
  for (let at = from; at < to; at += 1) if (matches.has(at)) return true;
  return false;
}
