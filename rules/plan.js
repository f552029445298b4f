export const EMPTY_PLAN = { checklist: {}, goal: null, ifThen: {}, reasons: [] };

/** Checklist and if-then entries merge by key, so two phones can each change their own. */
export function mergePlan(plan, changes) {
  return {
    ...plan,
    ...changes,
    checklist: { ...plan.checklist, ...changes.checklist },
    ifThen: { ...plan.ifThen, ...changes.ifThen },
  };
}
