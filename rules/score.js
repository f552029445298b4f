import { BANDS, TRIGGERS } from "./choices.js";
import { QUESTIONS } from "./questions.js";

const BAND_WIDTH = 25;
export const CHART_BARS = 5;

const HIGHEST_POINTS = sum(
  QUESTIONS.map(({ options }) => Math.max(...options.map(({ points = 0 }) => points))),
);

/** `answers` maps each question's id to the id of the option chosen. */
export function chosenOption(answers, questionId) {
  const { options } = QUESTIONS.find(({ id }) => id === questionId);
  return options.find(({ id }) => id === answers[questionId]);
}

export function isTestComplete(answers) {
  return chosenOptions(answers).every(Boolean);
}

export function scoreTest(answers) {
  const points = sum(chosenOptions(answers).map((option) => option.points ?? 0));
  const score = Math.round((100 * points) / HIGHEST_POINTS);
  return { band: bandOf(score), score };
}

export function bandOf(score) {
  return BANDS[Math.min(BANDS.length - 1, Math.floor(score / BAND_WIDTH))];
}

/** The chart that needs no model: the strongest triggers first, each weighted 0 to 1. */
export function chartTriggers(answers) {
  const options = chosenOptions(answers);
  return rankTriggers(
    TRIGGERS.map((name) => {
      const total = sum(options.map(({ cues }) => cues?.[name] ?? 0));
      return { name, weight: Math.min(100, Math.round(100 * total)) / 100 };
    }),
  );
}

export function rankTriggers(triggers) {
  return triggers
    .filter(({ weight }) => weight > 0)
    .sort((first, second) => second.weight - first.weight)
    .slice(0, CHART_BARS);
}

function chosenOptions(answers) {
  return QUESTIONS.map(({ id }) => chosenOption(answers, id));
}

function sum(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}
