import { ACCENTS } from "./letters.js";
import { listReadings } from "./spelling.js";

export const PAUSE = "$";
export const FULL_STOP = "$$";

// Apostrophes, masking stars and invisible characters never split a word.
const SILENT = /['`´‘’ʼ*\u00ad\u200b-\u200d\u2060\ufeff]/g;
const TOKENS = /[$@]?[a-z0-9ß-öø-ɏ][a-z0-9ß-öø-ɏ@]*|[.!?\n]+|[,;:()–—]| - /g;
const LONGEST_WORD = 40;

/** Maps each key that a phrase can name (a word, `stem*`, `*ending`) to its places in the text. */
export function indexWords(text) {
  const lowered = text.replace(SILENT, "").normalize("NFKC").toLowerCase().replace(ACCENTS, "");
  const tokens = [".", ...(lowered.match(TOKENS) ?? []), "."];
  const index = new Map();
  const keysOfToken = new Map();
  tokens.forEach((token, position) => {
    if (!keysOfToken.has(token)) keysOfToken.set(token, listKeys(token));
    for (const key of keysOfToken.get(token)) {
      if (index.has(key)) index.get(key).push(position);
      else index.set(key, [position]);
    }
  });
  return index;
}

function listKeys(token) {
  if (/^[.!?\n]/.test(token)) return [PAUSE, FULL_STOP];
  if (/^[,;:()–— ]/.test(token)) return [PAUSE];
  const keys = new Set();
  for (const word of listReadings(token.slice(0, LONGEST_WORD))) {
    keys.add(word);
    for (let length = 2; length <= word.length; length += 1) {
      keys.add(`${word.slice(0, length)}*`).add(`*${word.slice(-length)}`);
    }
  }
  return keys;
}
