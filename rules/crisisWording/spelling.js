import { LANGUAGES } from "./languages.js";
import { toPlainLetters } from "./letters.js";
import { splitList } from "./notation.js";

const DISGUISES = { 0: "o", 1: "i", 3: "e", 4: "a", 5: "s", $: "s", "@": "a" };
// In a shorter word, one wrong or extra letter too often makes another real word.
const LONG_WORD = 7;

// Digits, with an optional pulse unit ("190bpm") or Turkish locative suffix ("2019'da").
const NUMBER = /^\d+(bpm|[dt][ae])?$/;
const NUMBER_RANGES = [
  { from: 8, name: "#many", to: 999 },
  { from: 20, name: "#slowpulse", to: 42 },
  { from: 50, name: "#lowoxygen", to: 91 },
  { from: 135, name: "#fastpulse", to: 260 },
  { from: 180, name: "#highpressure", to: 300 },
  { from: 1900, name: "#year", to: 2099 },
];

let tables;

/** The word as typed and every word that it may stand for. */
export function listSpellings(typed) {
  tables ??= buildTables();
  const word = toPlainLetters(typed);
  if (NUMBER.test(word)) return [word, "#", ...listRanges(parseInt(word, 10))];

  const spellings = new Set([
    word,
    word.replace(/([aou])e/g, "$1"),
    word.replace(/(.)\1{2,}/g, "$1"),
    word.replace(/(.)\1{2,}/g, "$1$1"),
    word.replace(/[01345$@]/g, (sign) => DISGUISES[sign]),
    ...(tables.variants.get(word) ?? []),
    ...listEndingVariants(word),
    ...correctTypo(word),
  ]);
  if (typed !== word) spellings.add(`=${typed}`);
  return [...spellings];
}

function listRanges(number) {
  const ranges = NUMBER_RANGES.filter(({ from, to }) => number >= from && number <= to);
  return ranges.map(({ name }) => name);
}

function listEndingVariants(word) {
  return tables.endings
    .filter(([, variant]) => word.length > variant.length + 1 && word.endsWith(variant))
    .map(([ending, variant]) => word.slice(0, -variant.length) + ending);
}

function correctTypo(word) {
  if (tables.realWords.has(word)) return [];
  const shapes = [word];
  if (word.length >= LONG_WORD) {
    for (let at = 1; at < word.length; at += 1) shapes.push(splice(word, at, 1, "?"));
  }
  return shapes.flatMap((shape) => tables.typos.get(shape) ?? []);
}

// The first letter is left alone: people rarely miss it, and many real words differ only there.
function listTypos(word) {
  const shapes = [];
  for (let at = 1; at < word.length; at += 1) {
    shapes.push(splice(word, at, 1, ""), splice(word, at, 0, word[at]));
    if (at > 1) shapes.push(splice(word, at - 1, 2, word[at] + word[at - 1]));
    if (word.length >= LONG_WORD) shapes.push(splice(word, at, 1, "?"), splice(word, at, 0, "?"));
  }
  return shapes;
}

function splice(word, at, count, letters) {
  return word.slice(0, at) + letters + word.slice(at + count);
}

function buildTables() {
  const built = { endings: [], realWords: new Set(), typos: new Map(), variants: new Map() };
  for (const { spelling } of LANGUAGES) {
    for (const word of readList(spelling.NOT_TYPOS)) built.realWords.add(word);
    for (const word of readList(spelling.OFTEN_MISTYPED)) {
      built.realWords.add(word);
      for (const shape of listTypos(word)) append(built.typos, shape, word);
    }
    for (const entry of readList(spelling.ENDING_VARIANTS)) built.endings.push(entry.split(": "));
    for (const entry of readList(spelling.VARIANTS)) {
      const [word, variants] = entry.split(": ");
      for (const variant of variants.split("|")) append(built.variants, variant, word);
    }
  }
  return built;
}

function readList(source) {
  return splitList(toPlainLetters(source));
}

function append(table, key, word) {
  table.set(key, [...(table.get(key) ?? []), word]);
}
