import { estimateReadingMinutes } from "@leeward/rules/lessons";
import { router } from "expo-router";
import { t } from "../locales";

export function describeLesson({ body, order }) {
  return t("ritual.lesson.length", { minutes: estimateReadingMinutes(body), order });
}

export function openLesson({ id }) {
  router.navigate(`/lessons/${id}`);
}
