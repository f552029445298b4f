import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { shiftDay } from "../days.js";
import { countWords, pickLesson } from "../lessons.js";

const LESSONS = [{ id: "a" }, { id: "b" }, { id: "c" }];
const FIRST_DAY = "2027-01-04";

function readDaily(ids) {
  return ids.map((lessonId, index) => ({ date: shiftDay(FIRST_DAY, index), lessonId }));
}

test("the lesson read today stays today's lesson, and the next waits for tomorrow", () => {
  const rituals = readDaily(["a"]);
  assert.deepEqual(pickLesson(LESSONS, rituals, FIRST_DAY), { lesson: LESSONS[0], read: true });
  assert.deepEqual(pickLesson(LESSONS, rituals, "2027-01-05"), { lesson: LESSONS[1], read: false });
});

test("a lesson added after several rounds comes next, and only once", () => {
  const read = ["a", "b", "a", "b", "a", "b"];
  assert.equal(pickLesson(LESSONS, readDaily(read), "2027-02-01").lesson.id, "c");
  assert.equal(pickLesson(LESSONS, readDaily([...read, "c"]), "2027-02-01").lesson.id, "a");
});

test("a lesson that this version does not have is passed over", () => {
  const picked = pickLesson(LESSONS, readDaily(["z"]), FIRST_DAY);
  assert.deepEqual(picked, { lesson: LESSONS[0], read: false });
});

test("lessons come in order and round again, whatever days are missed", () => {
  const gaps = fc.array(fc.integer({ max: 9, min: 1 }), { maxLength: 12, minLength: 4 });
  const property = fc.property(gaps, fc.boolean(), (daysApart, newestFirst) => {
    const rituals = [{ date: FIRST_DAY, lessonId: null }];
    let today = FIRST_DAY;
    daysApart.forEach((gap, index) => {
      today = shiftDay(today, gap);
      const { lesson } = pickLesson(LESSONS, rituals, today);
      assert.equal(lesson, LESSONS[index % LESSONS.length]);
      rituals[newestFirst ? "unshift" : "push"]({ date: today, lessonId: lesson.id });
    });
  });
  fc.assert(property, { seed: 28 });
});

test("Markdown's own marks are not counted as words", () => {
  assert.equal(countWords("## A title\n\n- **One** thing\n1. Two\n> Three"), 6);
});
