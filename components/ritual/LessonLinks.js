import { router } from "expo-router";
import BookOpen from "lucide-react-native/icons/book-open";
import LibraryBig from "lucide-react-native/icons/library-big";
import { t } from "../../locales";
import { describeLesson, openLesson } from "../../utils/lessons";
import { IconCard } from "../ui";
import { DoneMark } from "./DoneMark";

export function LessonLinks({ daily: { lesson, read }, finished, total }) {
  return (
    <>
      <IconCard
        detail={
          read ? t("ritual.lesson.readToday", { order: lesson.order }) : describeLesson(lesson)
        }
        icon={BookOpen}
        onPress={() => openLesson(lesson)}
        title={lesson.title}
        trailing={read ? <DoneMark /> : null}
      />
      <IconCard
        detail={t("ritual.library.count", { count: finished.length, total })}
        icon={LibraryBig}
        onPress={() => router.navigate("/lessons")}
        title={t("ritual.library.title")}
      />
    </>
  );
}
