import { createFinder, listMatches } from "./finder.js";
import { LANGUAGES } from "./languages.js";
import { indexWords } from "./wordIndex.js";

/** For each language, a finder that passes over its idioms, and whether the text seems to be in it. */
export function readAsEachLanguage(text) {
  const index = indexWords(text);
  const readings = LANGUAGES.map((language) => readAs(language, index));
  const most = Math.max(...readings.map(({ commonWords }) => commonWords));
  return readings.map(({ commonWords, find, language }) => ({
    find,
    isLikeliest: commonWords === most,
    language,
  }));
}

// An idiom hides only its own words, so the rest of its sentence is still read.
function readAs(language, index) {
  const find = createFinder(index, language.words);
  const hidden = new Set();
  for (const phrases of Object.values(language.idioms)) {
    for (const { end, start } of listMatches(find, phrases)) {
      for (let position = start; position < end; position += 1) hidden.add(position);
    }
  }
  return {
    commonWords: find("@common").size,
    find: hidden.size === 0 ? find : createFinder(index, language.words, hidden),
    language,
  };
}
