import { FULL_STOP } from "./wordIndex.js";

const REACH = { denial: 6, excuse: 9, ongoing: 14 };

/** Whether a warning sign occurs that is neither denied nor set in the past or a feared future. */
export function hasStandingMatch(find, topic) {
  return Object.values(topic.SIGNS).some((phrases) =>
    Array.from(find(phrases)).some(([start, ends]) => {
      const end = Math.min(...ends);
      if (isDenied(find, start) || isDeniedAfter(find, end)) return false;
      return !isExcused(find, topic, start, end) || isOngoing(find, start, end);
    }),
  );
}

/** "No chest pain", "I would never want to hurt myself". */
export function isDenied(find, start) {
  if (find("@negation").has(start)) return false;
  const carriers = find("@filler|@carrier");
  let edge = start;
  while (edge > start - REACH.denial && carriers.has(edge - 1)) edge -= 1;
  for (let at = edge - REACH.denial; at < start; at += 1) {
    const ends = find("@denial").get(at);
    if (ends?.some((end) => end >= edge && end <= start)) return true;
  }
  return false;
}

function isDeniedAfter(find, end) {
  return find("@denialAfter").has(end) && !find(FULL_STOP).has(end - 1);
}

// An excuse reaches no further than its sentence, or a word such as "but" or "today".
function isExcused(find, { EXCUSES_AFTER, EXCUSES_BEFORE }, start, end) {
  const stops = find(`${FULL_STOP}|@contrast|@present`);
  return (
    reaches(find(EXCUSES_BEFORE), stops, start, -1) ||
    reaches(find(EXCUSES_AFTER), stops, end - 1, 1) ||
    startsWithin(find(EXCUSES_AFTER), start, end)
  );
}

function reaches(excuses, stops, from, direction) {
  for (let distance = 0; distance <= REACH.excuse; distance += 1) {
    const at = from + distance * direction;
    if (excuses.has(at)) return true;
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
