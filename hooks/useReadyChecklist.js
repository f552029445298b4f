import { READY_STEPS } from "@leeward/rules/choices";
import { useClock } from "../state/clock";
import { commit } from "../state/outbox";
import { useSynced } from "../state/synced";
import { useAction } from "./useAction";
import { useHaptics } from "./useHaptics";

/** The props of ReadyChecklist, or null from the quit date on. */
export function useReadyChecklist() {
  const { checklist } = useSynced("plan");
  const { products, quitAt } = useSynced("profile");
  const isBeforeQuit = useClock((now) => now < Date.parse(quitAt));
  const playHaptic = useHaptics();
  const toggleAction = useAction((name) => {
    playHaptic();
    return commit("savePlan", { checklist: { [name]: !checklist[name] } });
  });

  if (!isBeforeQuit) return null;
  const steps = READY_STEPS.map((name) => ({ isDone: Boolean(checklist[name]), name }));
  return { products, steps, toggleAction };
}
