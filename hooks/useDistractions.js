import { TRIGGERS } from "@leeward/rules/choices";
import { sortExercises } from "@leeward/rules/distractions";
import { rankTriggers } from "@leeward/rules/score";
import { useSynced } from "../state/synced";

/** The user's plan, with the exercises and trigger names ordered by the latest test result. */
export function useDistractions(selectedTrigger) {
  const triggerWeights = useSynced("testResults").at(-1)?.triggers ?? [];
  const rankedNames = rankTriggers(triggerWeights).map(({ name }) => name);
  return {
    exercises: sortExercises(triggerWeights, selectedTrigger),
    plan: useSynced("plan"),
    triggerNames: [...new Set([...rankedNames, ...TRIGGERS])],
  };
}
