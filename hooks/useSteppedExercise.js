import { useState } from "react";
import { getInstruction } from "../utils/exerciseInstructions";
import { useCue } from "./useCue";

export function useSteppedExercise({ id }, active) {
  const [index, setIndex] = useState(0);
  const instruction = getInstruction(id, index);
  useCue(instruction, active);
  return { index, instruction, onNext: () => setIndex(index + 1) };
}
