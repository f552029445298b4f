import { hasEnoughHints, hasSign } from "./crisisWording/evidence.js";
import { LANGUAGES } from "./crisisWording/languages.js";
import { indexNextPhraseLists } from "./crisisWording/prefilter.js";
import { readAsEachLanguage } from "./crisisWording/readings.js";

/** "self_harm", "medical", or null when the text gives no reason to show the helpline card. */
export function findCrisisWording(text) {
  const readings = readAsEachLanguage(text);

  function hasSignOf(topic) {
    return readings.some(({ find, language }) => hasSign(find, language[topic]));
  }

  // Hints can be single words, and "die" or "gun" mean other things in German and Turkish.
  function hasHintsOf(topic) {
    return readings.some(
      ({ find, isLikely, language }) => isLikely && hasEnoughHints(find, language[topic]),
    );
  }

  if (hasSignOf("selfHarm")) return "self_harm";
  if (hasSignOf("medical")) return "medical";
  if (hasHintsOf("selfHarm")) return "self_harm";
  return hasHintsOf("medical") ? "medical" : null;
}

/**
 * Builds one small chunk of the phrase index, all of which the first findCrisisWording call would
 * otherwise build. Returns false once the index is complete.
 */
export function buildNextIndexChunk() {
  return LANGUAGES.some(indexNextPhraseLists);
}
