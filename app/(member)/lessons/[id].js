import { useLocalSearchParams } from "expo-router";
import { LessonText, MissingLesson } from "../../../components/lessons";
import { NotAdviceLine } from "../../../components/onboarding";
import { Button, ErrorText, PageHeader, Screen } from "../../../components/ui";
import { useLessonReader } from "../../../hooks/useLessonReader";
import { t } from "../../../locales";
import { describeLesson } from "../../../utils/lessons";
import { goBack } from "../../../utils/navigation";

export default function LessonScreen() {
  const { due, finish, lesson } = useLessonReader(useLocalSearchParams().id);
  if (!lesson) return <MissingLesson />;
  return (
    <Screen>
      <PageHeader back eyebrow={describeLesson(lesson)} title={lesson.title} />
      <LessonText body={lesson.body} />
      <ErrorText>{finish.error}</ErrorText>
      {due ? (
        <Button busy={finish.busy} label={t("ritual.lesson.finish")} onPress={finish.run} />
      ) : (
        <Button label={t("common.done")} onPress={goBack} variant="outline" />
      )}
      <NotAdviceLine />
    </Screen>
  );
}
