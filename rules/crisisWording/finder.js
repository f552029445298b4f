import { isDenied } from "./denial.js";
import { parsePhrase } from "./notation.js";
import { FULL_STOP, PAUSE } from "./wordIndex.js";

// Every reach is a fixed number of words, which keeps the time linear in the text.
const REACH = { insertions: 3, longGap: 12, shortGap: 5, together: 30 };
const NO_MATCHES = new Map();

/**
 * Returns `find(phrase)`, which maps each position where the phrase starts to the positions just
 * past its possible ends. Words at `maskedPositions` match nothing. `insertions` are the matches
 * that may separate two adjacent words of a phrase.
 */
export function createFinder(options) {
  const {
    canMatch,
    classes,
    index,
    insertions = NO_MATCHES,
    maskedPositions = new Set(),
  } = options;
  const cache = new Map();

  function find(source) {
    if (!canMatch(source)) return NO_MATCHES;
    if (!cache.has(source)) cache.set(source, search(parsePhrase(source)));
    return cache.get(source);
  }

  function search(phrase) {
    if (phrase.kind === "class") return find(classes[phrase.name]);
    if (phrase.kind === "sequence") return findSequence(phrase.steps);
    if (phrase.kind === "infix") return findInfix(phrase.letters);
    return phrase.kind === "together" ? findTogether(phrase.parts) : findAny(phrase);
  }

  function findInfix(letters) {
    const keys = index.words.filter((word) => word.includes(letters));
    return findAny({ keys, parts: [] });
  }

  function findAny({ keys, parts }) {
    let matches = NO_MATCHES;
    for (const key of keys) {
      if (!index.keys.has(key)) continue;
      for (const start of index.keys.get(key)) {
        if (!maskedPositions.has(start) || key.startsWith(PAUSE))
          matches = add(matches, start, [start + 1]);
      }
    }
    for (const part of parts) {
      find(part).forEach((ends, start) => (matches = add(matches, start, ends)));
    }
    return matches;
  }

  function findSequence(steps) {
    if (steps.some(({ role, source }) => role === "required" && find(source).size === 0)) {
      return NO_MATCHES;
    }
    const [first, ...rest] = steps;
    let matches = NO_MATCHES;
    find(first.source).forEach((ends, start) => {
      matches = add(matches, start, rest.reduce(advancePositions, ends));
    });
    return matches;
  }

  function advancePositions(positions, step) {
    return positions.reduce(
      (reached, position) => mergePositions(reached, matchStep(step, position)),
      [],
    );
  }

  function matchStep({ role, source }, position) {
    if (role === "longGap")
      return listReachablePositions(position, REACH.longGap, (at) => !find(FULL_STOP).has(at));
    if (role === "shortGap") {
      const stops = find(`${PAUSE}|@negation|@contrast`);
      return listReachablePositions(position, REACH.shortGap, (at) => !stops.has(at));
    }
    const starts = skipInsertions(position, REACH.insertions);
    const ends = starts.reduce(
      (all, start) => mergePositions(all, find(source).get(start) ?? []),
      [],
    );
    if (role === "absent") return ends.length === 0 ? [position] : [];
    return role === "optional" ? [position, ...ends] : ends;
  }

  function skipInsertions(position, maxCount) {
    const ends = maxCount > 0 ? (insertions.get(position) ?? []) : [];
    return ends.reduce(
      (positions, end) => mergePositions(positions, skipInsertions(end, maxCount - 1)),
      [position],
    );
  }

  function findTogether(parts) {
    if (parts.some((part) => find(part).size === 0)) return NO_MATCHES;
    const [first, ...others] = parts;
    let matches = NO_MATCHES;
    find(first).forEach((ends, start) => {
      if (others.every((other) => isAffirmedNear(other, start)))
        matches = add(matches, start, ends);
    });
    return matches;
  }

  function isAffirmedNear(source, position) {
    const matches = find(source);
    for (let at = position - REACH.together; at <= position + REACH.together; at += 1) {
      if (at !== position && matches.has(at) && !isDenied(find, at)) return true;
    }
    return false;
  }

  return find;
}

/** The longest match from each position where one of the phrases starts. */
export function listMatches(find, phrases) {
  return Array.from(find(phrases), ([start, ends]) => ({ end: Math.max(...ends), start }));
}

function listReachablePositions(from, reach, canPass) {
  const positions = [from];
  for (let at = from; at < from + reach && canPass(at); at += 1) positions.push(at + 1);
  return positions;
}

// Most phrases match nowhere, so a map is made only for the first match.
function add(matches, start, ends) {
  if (ends.length === 0) return matches;
  const own = matches === NO_MATCHES ? new Map() : matches;
  return own.set(start, mergePositions(own.get(start) ?? [], ends));
}

function mergePositions(positions, more) {
  if (positions.length === 0) return more;
  return positions.concat(more.filter((position) => !positions.includes(position)));
}
