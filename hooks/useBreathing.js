import { breathAt } from "@leeward/rules/breathing";
import { useEffect, useEffectEvent } from "react";
import { t } from "../locales";
import { useCue } from "./useCue";
import { useStopwatch } from "./useStopwatch";

const HAPTICS = { exhale: "soft", hold: "light", inhale: "medium" };

/**
 * The props of a Breathing, which starts on mount and needs no account or navigator. While it is
 * not `active` its clock runs on, but it is silent and `onDone` waits.
 */
export function useBreathing({ active = true, onDone }) {
  const { seconds, startedAt } = useStopwatch();
  const { done, ...breath } = breathAt(seconds);
  useCue(t(`crisis.breathing.${breath.phase}`), active && !done, HAPTICS[breath.phase]);

  const finish = useEffectEvent(onDone);
  useEffect(() => {
    if (active && done) finish();
  }, [active, done]);

  return { ...breath, startedAt };
}
