import { isBeside, isInSameSentence, isMeant } from "./context.js";
import { isDenied } from "./denial.js";
import { listMatches } from "./finder.js";

const WEIGHTS = { against: -1, faint: 1, strong: 2 };
const SCORE_THRESHOLD = 3;
// A few faint hints with nothing stronger describe ordinary withdrawal.
const FAINT_ONLY_THRESHOLD = 4;

export function hasSign(find, topic) {
  return listSigns(find, topic).some((sign) => isMeant(find, topic, sign));
}

/** True for one grave hint, or if the others reach the threshold. Each kind and word counts once. */
export function hasEnoughHints(find, topic) {
  const { AGAINST, FAINT, GRAVE, HARMLESS_BESIDE, NOT_HINTS, STRONG } = topic.hints;
  const consumedIndexes = new Set();

  function consumeMatch({ end, start }) {
    for (let index = start; index < end; index += 1) {
      if (!find("@end").has(index)) consumedIndexes.add(index);
    }
  }

  function isCountable(hint) {
    if (consumedIndexes.has(hint.start) || consumedIndexes.has(hint.end - 1)) return false;
    return isMeant(find, topic, hint) && !isBeside(find, HARMLESS_BESIDE, hint);
  }

  function collectHints(kinds) {
    return Object.values(kinds).flatMap((phrases) => {
      const hint = listMatches(find, phrases).find(isCountable);
      if (hint) consumeMatch(hint);
      return hint ?? [];
    });
  }

  // A sign that was denied or excused must not come back as its separate words.
  [...listSigns(find, topic), ...listMatches(find, NOT_HINTS)].forEach(consumeMatch);
  if (collectHints(GRAVE).length > 0) return true;
  const strongHints = collectHints(STRONG);
  const baseScore = strongHints.length * WEIGHTS.strong;

  // Most messages mention smoking somewhere, so only the leading hint's sentence counts against it.
  const [leadingHint] = strongHints;
  const againstCount = Object.values(AGAINST).filter(
    (phrases) =>
      listMatches(find, phrases).some(({ start }) => !isDenied(find, start)) &&
      (!leadingHint || isInSameSentence(find, phrases, leadingHint)),
  ).length;
  const score =
    baseScore + collectHints(FAINT).length * WEIGHTS.faint + againstCount * WEIGHTS.against;
  return score >= (baseScore > 0 ? SCORE_THRESHOLD : FAINT_ONLY_THRESHOLD);
}

function listSigns(find, topic) {
  return Object.values(topic.SIGNS).flatMap((phrases) => listMatches(find, phrases));
}
