import { t } from "../../locales";
import { CenteredContent, CrisisFooter, CrisisLayout } from "../crisis";
import { Text } from "../ui";

/** The layout of an exercise. `onNext`, if given, adds a Next button until `isComplete` is true. */
export function ExerciseLayout({
  children,
  exercise,
  isComplete,
  layout,
  onCloseExercise,
  onNext,
}) {
  function getFooterProps() {
    const back = { backLabel: t("crisis.exercise.another"), onBack: onCloseExercise };
    if (isComplete) return { label: t("common.done"), onPress: onCloseExercise };
    if (onNext) return { ...back, label: t("crisis.exercise.next"), onPress: onNext };
    return { label: back.backLabel, onPress: onCloseExercise, variant: "outline" };
  }

  return (
    <CrisisLayout {...layout} footer={<CrisisFooter {...getFooterProps()} />}>
      <CenteredContent>
        <Text centered heading={1} tone="sage" variant="eyebrow">
          {t(`crisis.exercises.${exercise.id}.title`)}
        </Text>
        {children}
      </CenteredContent>
    </CrisisLayout>
  );
}
