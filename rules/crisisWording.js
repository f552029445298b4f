import { hasStandingMatch } from "./crisisWording/context.js";
import { createFinder } from "./crisisWording/finder.js";
import { LANGUAGES } from "./crisisWording/languages.js";
import { indexWords } from "./crisisWording/wordIndex.js";

/** "self_harm", "medical", or null when the text gives no reason to show the helpline card. */
export function findCrisisWording(text) {
  const index = indexWords(text);
  const readers = LANGUAGES.map((language) => ({
    find: createLiteralFinder(index, language),
    language,
  }));

  function mentions(topic) {
    return readers.some(({ find, language }) => hasStandingMatch(find, language[topic]));
  }

  if (mentions("selfHarm")) return "self_harm";
  return mentions("medical") ? "medical" : null;
}

// An idiom hides only its own words, so the rest of its sentence is still read.
function createLiteralFinder(index, { idioms, words }) {
  const find = createFinder(index, words);
  const hidden = new Set();
  for (const phrases of Object.values(idioms)) {
    for (const [start, ends] of find(phrases)) {
      const end = Math.max(...ends);
      for (let position = start; position < end; position += 1) hidden.add(position);
    }
  }
  return hidden.size === 0 ? find : createFinder(index, words, hidden);
}
