import { saveRitualPart } from "../state/ritual";
import { goBack } from "../utils/navigation";
import { useAction } from "./useAction";
import { useHaptics } from "./useHaptics";
import { useLessons } from "./useLessons";

/** `lesson` is undefined unless it is the day's or was read before. Only the day's is `due`. */
export function useLessonReader(lessonId) {
  const { daily, finished } = useLessons();
  const tap = useHaptics();
  const lesson = [daily.lesson, ...finished].find(({ id }) => id === lessonId);

  const finish = useAction(async () => {
    await saveRitualPart({ lessonId });
    tap();
    goBack();
  });

  return { due: lesson === daily.lesson && !daily.read, finish, lesson };
}
