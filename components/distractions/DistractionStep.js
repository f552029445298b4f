import { useRef } from "react";
import { View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { t } from "../../locales";
import { CrisisLayout } from "../crisis";
import { ReasonList } from "../plan/ReasonList";
import { Block, IconCard, PageHeader } from "../ui";
import { EXERCISE_ICONS } from "./icons";
import { TriggerPicker } from "./TriggerPicker";

export function DistractionStep({
  exercises,
  layout,
  onOpenExercise,
  onSelectTrigger,
  plan,
  trigger,
  triggerNames,
}) {
  const scrollRef = useRef(null);
  const pickerOffsetRef = useRef(0);
  const isMotionReduced = useReducedMotion();

  // The plan appears under the picker, which on a small screen is outside the viewport.
  function selectTrigger(name) {
    onSelectTrigger(name);
    if (name)
      scrollRef.current.scrollTo({ animated: !isMotionReduced, y: pickerOffsetRef.current });
  }

  return (
    <CrisisLayout {...layout} scrollRef={scrollRef}>
      <PageHeader
        subtitle={t("crisis.distractions.subtitle")}
        title={t("crisis.distractions.title")}
      />
      {plan.reasons.length > 0 ? (
        <ReasonList reasons={plan.reasons} title={t("crisis.distractions.reasons")} />
      ) : null}
      <View onLayout={({ nativeEvent }) => (pickerOffsetRef.current = nativeEvent.layout.y)}>
        <TriggerPicker
          ifThen={plan.ifThen}
          onSelect={selectTrigger}
          trigger={trigger}
          triggerNames={triggerNames}
        />
      </View>
      <Block title={t("crisis.distractions.list")}>
        {exercises.map((exercise) => (
          <IconCard
            detail={t(`crisis.exercises.${exercise.id}.detail`)}
            icon={EXERCISE_ICONS[exercise.id]}
            key={exercise.id}
            onPress={() => onOpenExercise(exercise)}
            title={t(`crisis.exercises.${exercise.id}.title`)}
          />
        ))}
      </Block>
    </CrisisLayout>
  );
}
