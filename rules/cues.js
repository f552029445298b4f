export function lengthOfCues(cueSeconds) {
  return cueSeconds.reduce((total, seconds) => total + seconds, 0);
}

/** Which of a row of timed cues is on after this many whole seconds, or null once all are over. */
export function cueAt(cueSeconds, seconds) {
  let end = 0;
  for (const [index, length] of cueSeconds.entries()) {
    end += length;
    if (seconds < end) return { index, secondsLeft: end - seconds };
  }
  return null;
}
