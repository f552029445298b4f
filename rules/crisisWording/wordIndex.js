import { ACCENTS, toPlainLetters } from "./letters.js";
import { listSpellings } from "./spelling.js";

export const PAUSE = "$";
export const FULL_STOP = "$$";
export const ELLIPSIS = "$$$";

// Apostrophes, masking stars and invisible characters never split a word.
const SILENT = /['`´‘’ʼ*\u00ad\u200b-\u200d\u2060\ufeff]/g;
const TOKENS = /[$@]?[a-z0-9ß-öø-ɏ][a-z0-9ß-öø-ɏ@]*|[.!?\n]+|[,;:()–—]| - /g;
const LONGEST_WORD = 40;

/**
 * `keys` maps all that a phrase can name (a word, `stem*`, `*ending`) to its positions in the text.
 * `words` lists each word once, for finding a part inside a compound.
 */
export function indexWords(text) {
  const lowered = text.replace(SILENT, "").normalize("NFKC").toLowerCase().replace(ACCENTS, "");
  const tokens = [".", ...(lowered.match(TOKENS) ?? []), "."];
  const typed = new Map();
  tokens.forEach((token, position) => record(typed, token.slice(0, LONGEST_WORD), [position]));

  const keys = new Map();
  typed.forEach((positions, token) => {
    for (const key of listKeys(token)) record(keys, key, positions);
  });
  return { keys, words: Array.from(typed.keys(), toPlainLetters) };
}

function record(table, key, positions) {
  if (!table.has(key)) table.set(key, []);
  const known = table.get(key);
  for (const position of positions) known.push(position);
}

function listKeys(token) {
  if (/^\.{2,}$/.test(token)) return [PAUSE, FULL_STOP, ELLIPSIS];
  if (/^[.!?\n]/.test(token)) return [PAUSE, FULL_STOP];
  if (/^[,;:()–— ]/.test(token)) return [PAUSE];
  const keys = new Set();
  for (const word of listSpellings(token)) {
    keys.add(word);
    for (let length = 2; length <= word.length; length += 1) {
      keys.add(`${word.slice(0, length)}*`).add(`*${word.slice(-length)}`);
    }
  }
  return keys;
}
