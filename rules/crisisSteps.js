export const CRISIS_STEPS = ["breathing", "message", "distractions", "coach", "helplines"];

/** Returns the 1-based number of `step`, as stored in a crisis session's `stepsReached`. */
export function getStepNumber(step) {
  return CRISIS_STEPS.indexOf(step) + 1;
}

/**
 * Returns the steps before and after `step`, undefined at either end. The message step is omitted
 * unless `hasMessage` is true.
 */
export function getAdjacentSteps(step, hasMessage) {
  const steps = CRISIS_STEPS.filter((name) => name !== "message" || hasMessage || name === step);
  const index = steps.indexOf(step);
  return { nextStep: steps[index + 1], previousStep: steps[index - 1] };
}
