import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import { t } from "../../locales";
import { BackButton, Screen, StateMessage } from "../ui";

export function MissingLesson() {
  return (
    <Screen>
      <BackButton />
      <StateMessage
        actionLabel={t("ritual.lesson.missingAction")}
        body={t("ritual.lesson.missingBody")}
        icon={BookOpen}
        onAction={() => router.dismissTo("/ritual")}
        title={t("ritual.lesson.missingTitle")}
      />
    </Screen>
  );
}
