import { Share } from "react-native";
import { explainWith } from "../utils/faults";
import { useAction } from "./useAction";

/** An action whose `run(message)` opens the system share sheet with `message`. */
export function useShareExercise() {
  return useAction((message) =>
    Share.share({ message }).catch(explainWith("crisis.exercises.text.cannotOpen")),
  );
}
