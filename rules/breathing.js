import { cueAt, lengthOfCues } from "./cues.js";

export const BREATHS = 4;
export const PHASE_SECONDS = { inhale: 4, hold: 7, exhale: 8 };

const PHASES = Object.keys(PHASE_SECONDS);
const LENGTHS = Object.values(PHASE_SECONDS);
const BREATH_SECONDS = lengthOfCues(LENGTHS);

export const BREATHING_SECONDS = BREATHS * BREATH_SECONDS;

/** Where 4-7-8 breathing stands after this many whole seconds. It rests on its last one. */
export function breathAt(seconds) {
  const second = Math.min(seconds, BREATHING_SECONDS - 1);
  const { index, secondsLeft } = cueAt(LENGTHS, second % BREATH_SECONDS);
  return {
    breath: Math.floor(second / BREATH_SECONDS) + 1,
    done: seconds >= BREATHING_SECONDS,
    fill: (second + 1) / BREATHING_SECONDS,
    phase: PHASES[index],
    secondsLeft,
  };
}
