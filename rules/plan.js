import { TRIGGERS } from "./choices.js";

export const EMPTY_PLAN = { checklist: {}, goal: null, ifThen: {}, reasons: [] };

const MAIN_TRIGGER_COUNT = 3;

/** Checklist and if-then entries merge by key, so two phones can each change their own. */
export function mergePlan(plan, changes) {
  return {
    ...plan,
    ...changes,
    checklist: { ...plan.checklist, ...changes.checklist },
    ifThen: { ...plan.ifThen, ...changes.ifThen },
  };
}

/** Returns the names of the strongest `chartTriggers`, then of any other with a plan in `ifThen`. */
export function listPlannedTriggers(chartTriggers, ifThen) {
  const mainNames = chartTriggers.slice(0, MAIN_TRIGGER_COUNT).map(({ name }) => name);
  return [...new Set([...mainNames, ...TRIGGERS.filter((name) => ifThen[name])])];
}
