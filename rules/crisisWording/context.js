import { isDenied, isDeniedAfter } from "./denial.js";
import { FULL_STOP, PAUSE } from "./wordIndex.js";

const MAX_DISTANCE = { clause: 5, excuse: 9, ongoing: 14, sentence: 30 };

/** False if `match` is denied, asked about in general, long past or only feared. */
export function isMeant(find, topic, match) {
  if (isDenied(find, match.start)) return false;
  if (isDeniedAfter(find, match.end) && !isPresentTense(find, match)) return false;
  if (isOngoing(find, match)) return true;
  return !isGeneralQuestion(find, topic, match) && !isExcused(find, topic, match);
}

/** Whether one of `phrases` is a few words from `match`, in the same clause. */
export function isBeside(find, phrases, match) {
  const boundaries = find(`${PAUSE}|@contrast|@conjunction`);
  const scope = { boundaries, maxDistance: MAX_DISTANCE.clause };
  return hasMatchAround(find(phrases), find(phrases), scope, match);
}

export function isInSameSentence(find, phrases, match) {
  const scope = { boundaries: find(FULL_STOP), maxDistance: MAX_DISTANCE.sentence };
  return hasMatchAround(find(phrases), find(phrases), scope, match);
}

// An excuse applies to its own clause only: in "I quit a year ago and I want to die" it dates
// the quitting. A match in the present tense is never excused.
function isExcused(find, { EXCUSES_AFTER, EXCUSES_BEFORE }, match) {
  if (isPresentTense(find, match)) return false;
  const boundaries = find(`${FULL_STOP}|@contrast|@present|@presentTense|@newClause`);
  const scope = { boundaries, maxDistance: MAX_DISTANCE.excuse };
  return hasMatchAround(find(EXCUSES_BEFORE), find(EXCUSES_AFTER), scope, match);
}

// "Can vaping cause seizures?" reports no symptom. A personal word between the question and `match`
// ends the question's scope: "can vaping cause this chest pain?" does report one.
function isGeneralQuestion(find, { QUESTIONS }, match) {
  if (!QUESTIONS || hasMatchBetween(find("@personal"), match.start, match.end + 1)) return false;
  const scope = {
    boundaries: find(`${PAUSE}|@contrast|@personal`),
    maxDistance: MAX_DISTANCE.excuse,
  };
  return hasMatchAround(find(QUESTIONS.before), find(QUESTIONS.after), scope, match);
}

function isPresentTense(find, { end, start }) {
  return hasMatchBetween(find("@presentTense"), start - 1, end);
}

function isOngoing(find, { end, start }) {
  return hasMatchBetween(find("@ongoing"), start - 2, end + MAX_DISTANCE.ongoing);
}

function hasMatchAround(matchesBefore, matchesAfter, scope, { end, start }) {
  return (
    matchesBefore.has(start) ||
    hasMatchInScope(matchesBefore, scope, start - 1, -1) ||
    hasMatchBetween(matchesAfter, start, end) ||
    hasMatchInScope(matchesAfter, scope, end - 1, 1)
  );
}

function hasMatchInScope(matches, { boundaries, maxDistance }, startIndex, direction) {
  for (let distance = 0; distance <= maxDistance; distance += 1) {
    const index = startIndex + distance * direction;
    if (matches.has(index)) return true;
    if (boundaries.has(index)) return false;
  }
  return false;
}

function hasMatchBetween(matches, startIndex, endIndex) {
  for (let index = startIndex; index < endIndex; index += 1) if (matches.has(index)) return true;
  return false;
}
