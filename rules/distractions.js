/**
 * The exercises of the distraction step, each with the `triggers` that it suits. A "timed" exercise
 * lists the duration of each instruction in `cueSeconds`. A "stepped" exercise advances on a tap
 * and lists in `itemCounts` how many items each instruction asks for.
 */
export const EXERCISES = [
  {
    cueSeconds: [10, 12, 14, 12, 12],
    id: "wave",
    kind: "timed",
    triggers: ["stress", "mood", "waking"],
  },
  {
    id: "senses",
    itemCounts: [5, 4, 3, 2, 1],
    kind: "stepped",
    triggers: ["stress", "friends", "breaks"],
  },
  {
    cueSeconds: [30, 60, 45, 45],
    id: "walk",
    kind: "timed",
    triggers: ["boredom", "breaks", "meals"],
  },
  {
    id: "water",
    itemCounts: [0, 0, 0, 0],
    kind: "stepped",
    triggers: ["coffee", "alcohol", "waking"],
  },
  { id: "text", kind: "share", triggers: ["mood", "friends", "alcohol"] },
  { cueSeconds: [6, 14, 6, 14, 6, 14], id: "unclench", kind: "timed", triggers: ["stress"] },
  { id: "taste", itemCounts: [0, 0, 0], kind: "stepped", triggers: ["meals", "coffee"] },
  { id: "naming", itemCounts: [5, 5, 5], kind: "stepped", triggers: ["boredom", "friends"] },
];

/**
 * Returns EXERCISES with those that suit `selectedTrigger` (which may be null) first. Within each
 * group they descend by the highest weight of their triggers in `triggerWeights`.
 */
export function sortExercises(triggerWeights, selectedTrigger) {
  function getPriority({ triggers }) {
    const weights = triggerWeights.map(({ name, weight }) =>
      triggers.includes(name) ? weight : 0,
    );
    // A weight is at most 1, so 2 outranks every exercise that does not suit `selectedTrigger`.
    return Math.max(0, ...weights) + (triggers.includes(selectedTrigger) ? 2 : 0);
  }
  return [...EXERCISES].sort((first, second) => getPriority(second) - getPriority(first));
}
