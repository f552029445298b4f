import { cueAt, lengthOfCues } from "@leeward/rules/cues";
import { getInstruction } from "../utils/exerciseInstructions";
import { useCue } from "./useCue";
import { useStopwatch } from "./useStopwatch";

export function useTimedExercise({ cueSeconds, id }, active) {
  const { seconds, startedAt } = useStopwatch();
  const durationSec = lengthOfCues(cueSeconds);
  const instruction = getInstruction(id, cueAt(cueSeconds, seconds)?.index);
  useCue(instruction, active);
  return { durationSec, instruction, remainingSec: Math.max(0, durationSec - seconds), startedAt };
}
