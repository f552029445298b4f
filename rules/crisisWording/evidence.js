import { isBeside, isMeant } from "./context.js";
import { isDenied } from "./denial.js";
import { listMatches } from "./finder.js";

const POINTS = { against: -1, enough: 3, faint: 1, grave: 3, strong: 2 };

export function hasSign(find, topic) {
  return listSigns(find, topic).some((sign) => isMeant(find, topic, sign));
}

/** Hints add up. Each kind counts once, and no word counts for two kinds. */
export function hasEnoughHints(find, topic) {
  const { AGAINST, FAINT, GRAVE, HARMLESS_BESIDE, NOT_HINTS, STRONG } = topic.hints;
  const spent = new Set();

  function spend({ end, start }) {
    for (let at = start; at < end; at += 1) if (!find("@end").has(at)) spent.add(at);
  }

  function canCount(hint) {
    if (spent.has(hint.start) || spent.has(hint.end - 1)) return false;
    return isMeant(find, topic, hint) && !isBeside(find, HARMLESS_BESIDE, hint);
  }

  function countKinds(kinds) {
    let count = 0;
    for (const phrases of Object.values(kinds)) {
      const hint = listMatches(find, phrases).find(canCount);
      if (!hint) continue;
      spend(hint);
      count += 1;
    }
    return count;
  }

  // A sign that was denied or excused must not come back as its separate words.
  [...listSigns(find, topic), ...listMatches(find, NOT_HINTS)].forEach(spend);
  const leading = countKinds(GRAVE) * POINTS.grave + countKinds(STRONG) * POINTS.strong;
  // Faint hints alone describe ordinary withdrawal.
  if (leading === 0) return false;

  const doubts = Object.values(AGAINST).filter((phrases) =>
    listMatches(find, phrases).some(({ start }) => !isDenied(find, start)),
  );
  const points = leading + countKinds(FAINT) * POINTS.faint + doubts.length * POINTS.against;
  return points >= POINTS.enough;
}

function listSigns(find, topic) {
  return Object.values(topic.SIGNS).flatMap((phrases) => listMatches(find, phrases));
}
