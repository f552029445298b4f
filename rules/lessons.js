const WORDS_PER_MINUTE = 200;

/** The day on which each lesson was last read, by its id. */
export function findLastReadDays(rituals) {
  const days = new Map();
  for (const { date, lessonId } of rituals) {
    if (lessonId && date > (days.get(lessonId) ?? "")) days.set(lessonId, date);
  }
  return days;
}

/**
 * The lesson already read today, or else the first unread one. Once all are read it is the one
 * read longest ago, so they come round in order. A missed day skips nothing.
 */
export function pickLesson(lessons, rituals, today) {
  const readToday = rituals.find(({ date }) => date === today)?.lessonId;
  const finished = lessons.find(({ id }) => id === readToday);
  if (finished) return { lesson: finished, read: true };

  const lastRead = findLastReadDays(rituals);
  const lesson = lessons.reduce((oldest, next) =>
    (lastRead.get(next.id) ?? "") < (lastRead.get(oldest.id) ?? "") ? next : oldest,
  );
  return { lesson, read: false };
}

export function countWords(markdown) {
  return markdown.split(/\s+/).filter((word) => /[a-z]/i.test(word)).length;
}

export function estimateReadingMinutes(markdown) {
  return Math.ceil(countWords(markdown) / WORDS_PER_MINUTE);
}

/** A lesson's Markdown in two: the reading, and its last section, which is the thing to do. */
export function splitLesson(markdown) {
  const [, reading, title, task] = /^([^]*)\n## (.+)\n([^]*)$/.exec(markdown);
  return { ending: { task: task.trim(), title }, reading };
}
