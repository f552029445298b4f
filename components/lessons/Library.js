import LibraryBig from "lucide-react-native/icons/library-big";
import { t } from "../../locales";
import { describeLesson, openLesson } from "../../utils/lessons";
import { Row, RowGroup, StateMessage } from "../ui";

export function Library({ daily, finished, total }) {
  if (finished.length === 0) {
    return (
      <StateMessage
        actionLabel={t("ritual.library.emptyAction")}
        body={t("ritual.library.emptyBody")}
        icon={LibraryBig}
        onAction={() => openLesson(daily.lesson)}
        title={t("ritual.library.emptyTitle")}
      />
    );
  }
  return (
    <RowGroup note={t(finished.length < total ? "ritual.library.more" : "ritual.library.complete")}>
      {finished.map((lesson) => (
        <Row
          detail={describeLesson(lesson)}
          key={lesson.id}
          label={lesson.title}
          onPress={() => openLesson(lesson)}
        />
      ))}
    </RowGroup>
  );
}
