import { t } from "../../locales";
import { CrisisLayout } from "../crisis";
import { Block, IconCard, PageHeader } from "../ui";
import { EXERCISE_ICONS } from "./icons";
import { ReasonList } from "./ReasonList";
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
  return (
    <CrisisLayout {...layout}>
      <PageHeader
        subtitle={t("crisis.distractions.subtitle")}
        title={t("crisis.distractions.title")}
      />
      {plan.reasons.length > 0 ? <ReasonList reasons={plan.reasons} /> : null}
      <TriggerPicker
        ifThen={plan.ifThen}
        onSelect={onSelectTrigger}
        trigger={trigger}
        triggerNames={triggerNames}
      />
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
