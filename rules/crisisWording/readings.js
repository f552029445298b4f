import { createFinder, listMatches } from "./finder.js";
import { LANGUAGES } from "./languages.js";
import { createPrefilter } from "./prefilter.js";
import { ELLIPSIS, indexWords, PAUSE } from "./wordIndex.js";

// "I want to, honestly, just... die" matches "want to die".
const INSERTIONS = `@filler, @adverbial, ${ELLIPSIS}, ${PAUSE} @filler|@adverbial ${PAUSE}`;

/** For each language, a finder that passes over its idioms, and whether the text seems to be in it. */
export function readAsEachLanguage(text) {
  const index = indexWords(text);
  const readings = LANGUAGES.map((language) => createReading(language, index));
  const maxCount = Math.max(...readings.map(({ commonWordCount }) => commonWordCount));
  return readings.map(({ commonWordCount, find, language }) => ({
    find,
    // Languages share short words and endings, so a close second counts too.
    isLikely: commonWordCount >= maxCount / 2,
    language,
  }));
}

// An idiom masks only its own words, so the rest of its sentence is still matched.
function createReading(language, index) {
  const baseOptions = {
    canMatch: createPrefilter(language, index),
    classes: language.words,
    index,
  };
  const options = { ...baseOptions, insertions: createFinder(baseOptions)(INSERTIONS) };
  const find = createFinder(options);
  const maskedPositions = new Set();
  for (const phrases of Object.values(language.idioms)) {
    for (const { end, start } of listMatches(find, phrases)) {
      for (let position = start; position < end; position += 1) maskedPositions.add(position);
    }
  }
  return {
    commonWordCount: find("@common").size,
    find: maskedPositions.size === 0 ? find : createFinder({ ...options, maskedPositions }),
    language,
  };
}
