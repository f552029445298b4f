import { PAUSE } from "./wordIndex.js";

const MAX_DENIAL_DISTANCE = 6;

/** Whether a negation governs the match at `start`: "no chest pain", "would never hurt myself". */
export function isDenied(find, start) {
  if (find("@negation").has(start)) return false;
  const skippableWords = find("@filler|@carrier");
  const denials = find("@denial");
  let scopeStart = start;
  while (scopeStart > start - MAX_DENIAL_DISTANCE && skippableWords.has(scopeStart - 1)) {
    scopeStart -= 1;
  }
  for (let index = scopeStart - MAX_DENIAL_DISTANCE; index < start; index += 1) {
    const isInScope = denials.get(index)?.some((end) => end >= scopeStart && end <= start);
    if (isInScope && !isRhetorical(find, index)) return true;
  }
  return false;
}

// The negation at `index` is part of a phrase that affirms: "never been so", "not a day without".
function isRhetorical(find, index) {
  const phrases = find("@notDenial");
  for (let start = index - MAX_DENIAL_DISTANCE; start <= index; start += 1) {
    if (phrases.get(start)?.some((end) => end > index)) return true;
  }
  return false;
}

/** "The chest pain has gone", "göğüs ağrım yok". */
export function isDeniedAfter(find, end) {
  return find("@denialAfter, @filler @denialAfter").has(end) && !find(PAUSE).has(end - 1);
}
