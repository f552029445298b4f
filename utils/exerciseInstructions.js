import { t } from "../locales";

/** Returns instruction `index` of exercise `exerciseId`, or the closing text if there is none. */
export function getInstruction(exerciseId, index) {
  return t(`crisis.exercises.${exerciseId}.instructions`)[index] ?? t("crisis.exercise.complete");
}
