import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";
import { t } from "../../locales";
import { formatPlayTime } from "../../utils/playTime";
import { IconRing } from "../crisis";
import { Text } from "../ui";
import { ExerciseLayout } from "./ExerciseLayout";
import { EXERCISE_ICONS } from "./icons";
import { Instruction } from "./Instruction";
import { Wave } from "./Wave";

export function TimedExercise({ durationSec, instruction, remainingSec, startedAt, ...props }) {
  const { id } = props.exercise;
  const isComplete = remainingSec === 0;
  return (
    <ExerciseLayout {...props} isComplete={isComplete}>
      <Instruction>{instruction}</Instruction>
      {id === "wave" ? (
        <Wave durationSec={durationSec} startedAt={startedAt} />
      ) : (
        <IconRing
          icon={isComplete ? Check : EXERCISE_ICONS[id]}
          progress={1 - remainingSec / durationSec}
        />
      )}
      <Text centered style={styles.time} tone="secondary">
        {t("crisis.exercise.timeLeft", { time: formatPlayTime(remainingSec) })}
      </Text>
    </ExerciseLayout>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ["tabular-nums"] } });
