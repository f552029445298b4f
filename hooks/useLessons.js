import { findLastReadDays, pickLesson } from "@leeward/rules/lessons";
import { useMemo } from "react";
import { LESSONS } from "../content/lessons";
import { useSynced } from "../state/synced";
import { useToday } from "./useToday";

/** The day's `{lesson, read}`, the lessons `finished` so far, and how many there are in all. */
export function useLessons() {
  const rituals = useSynced("rituals");
  const today = useToday();
  return useMemo(() => {
    const lastRead = findLastReadDays(rituals);
    return {
      daily: pickLesson(LESSONS, rituals, today),
      finished: LESSONS.filter(({ id }) => lastRead.has(id)),
      total: LESSONS.length,
    };
  }, [rituals, today]);
}
