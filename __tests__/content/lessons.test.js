import { countWords, estimateReadingMinutes, splitLesson } from "@leeward/rules/lessons";
import { LESSONS } from "../../content/lessons";

test("there are 28 lessons, numbered in order", () => {
  const expected = Array.from({ length: 28 }, (_, index) => ({
    id: `lesson-${String(index + 1).padStart(2, "0")}`,
    order: index + 1,
  }));
  expect(LESSONS).toMatchObject(expected);
});

test("no two lessons share a title or a paragraph", () => {
  const texts = LESSONS.flatMap(({ body, title }) => [title, ...body.trim().split("\n\n")]).filter(
    (text) => !text.startsWith("#"),
  );
  expect(new Set(texts).size).toBe(texts.length);
});

describe.each(LESSONS)("$id", ({ body }) => {
  test("is a read of 400 to 750 words and two to four minutes", () => {
    expect(countWords(body)).toBeGreaterThanOrEqual(400);
    expect(countWords(body)).toBeLessThanOrEqual(750);
    expect([2, 3, 4]).toContain(estimateReadingMinutes(body));
  });

  test("ends in one small thing to do", () => {
    const { task, title } = splitLesson(body).ending;
    expect(title).toBe("One small thing");
    expect(task).not.toContain("\n\n");
    expect(countWords(task)).toBeGreaterThanOrEqual(10);
    expect(countWords(task)).toBeLessThanOrEqual(50);
  });

  test("gives no dose, and has no link or picture that would need a connection", () => {
    expect(body).not.toMatch(/\bmg\b|milligram|\]\(|https?:/i);
  });
});
