import Check from "lucide-react-native/icons/check";
import { IconRing } from "../crisis";
import { ExerciseLayout } from "./ExerciseLayout";
import { EXERCISE_ICONS } from "./icons";
import { Instruction } from "./Instruction";
import { ItemCheckboxes } from "./ItemCheckboxes";

export function SteppedExercise({ index, instruction, ...props }) {
  const { id, itemCounts } = props.exercise;
  const isComplete = index >= itemCounts.length;
  return (
    <ExerciseLayout {...props} isComplete={isComplete}>
      <Instruction>{instruction}</Instruction>
      <IconRing
        icon={isComplete ? Check : EXERCISE_ICONS[id]}
        progress={index / itemCounts.length}
      />
      {itemCounts[index] > 0 ? <ItemCheckboxes itemCount={itemCounts[index]} key={index} /> : null}
    </ExerciseLayout>
  );
}
