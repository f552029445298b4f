import { t } from "../../locales";
import { CenteredContent, CrisisLayout } from "../crisis";
import { Button, Text } from "../ui";

/** The layout of an exercise. `onNext`, if given, adds a Next button until `isComplete` is true. */
export function ExerciseLayout({
  children,
  exercise,
  isComplete,
  layout,
  onCloseExercise,
  onNext,
}) {
  const footer = isComplete ? (
    <>
      <Button label={t("crisis.exercise.finish")} onPress={layout.onClose} />
      <Button label={t("crisis.exercise.another")} onPress={onCloseExercise} variant="quiet" />
    </>
  ) : (
    <>
      {onNext ? <Button label={t("crisis.exercise.next")} onPress={onNext} /> : null}
      <Button
        label={t("crisis.exercise.another")}
        onPress={onCloseExercise}
        variant={onNext ? "quiet" : "outline"}
      />
    </>
  );

  return (
    <CrisisLayout {...layout} footer={footer}>
      <Text centered heading={1} tone="sage" variant="eyebrow">
        {t(`crisis.exercises.${exercise.id}.title`)}
      </Text>
      <CenteredContent>{children}</CenteredContent>
    </CrisisLayout>
  );
}
