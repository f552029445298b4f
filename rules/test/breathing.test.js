import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { breathAt } from "../breathing.js";
import { cueAt, lengthOfCues } from "../cues.js";

const OPTIONS = { seed: 478 };
const secondsArbitrary = fc.integer({ max: 200, min: 0 });
const cueSecondsArbitrary = fc.array(fc.integer({ max: 30, min: 1 }), { minLength: 1 });

function createCountdown(length) {
  return Array.from({ length }, (_, index) => length - index);
}

test("breathing counts down 4 s in, 7 s held and 8 s out, four times", () => {
  const expected = [1, 2, 3, 4].flatMap((breath) => [
    ...createCountdown(4).map((secondsLeft) => [breath, "inhale", secondsLeft]),
    ...createCountdown(7).map((secondsLeft) => [breath, "hold", secondsLeft]),
    ...createCountdown(8).map((secondsLeft) => [breath, "exhale", secondsLeft]),
  ]);
  const actual = Array.from({ length: 76 }, (_, seconds) => {
    const { breath, phase, secondsLeft } = breathAt(seconds);
    return [breath, phase, secondsLeft];
  });
  assert.deepEqual(actual, expected);
});

test("breathing is done from second 76 onwards", () => {
  fc.assert(
    fc.property(secondsArbitrary, (seconds) => {
      assert.equal(breathAt(seconds).done, seconds >= 76);
    }),
    { ...OPTIONS, examples: [[75], [76]] },
  );
});

test("breathing progress never decreases or exceeds 1", () => {
  fc.assert(
    fc.property(secondsArbitrary, (seconds) => {
      assert.ok(breathAt(seconds).fill <= breathAt(seconds + 1).fill);
      assert.ok(breathAt(seconds).fill <= 1);
    }),
    OPTIONS,
  );
});

test("cues follow in order, each for its own duration", () => {
  fc.assert(
    fc.property(cueSecondsArbitrary, (cueSeconds) => {
      const expected = cueSeconds.flatMap((duration, index) =>
        createCountdown(duration).map((secondsLeft) => ({ index, secondsLeft })),
      );
      const actual = expected.map((_, seconds) => cueAt(cueSeconds, seconds));
      assert.deepEqual(actual, expected);
    }),
    OPTIONS,
  );
});

test("no cue is active after the total duration", () => {
  fc.assert(
    fc.property(cueSecondsArbitrary, secondsArbitrary, (cueSeconds, extraSeconds) => {
      assert.equal(cueAt(cueSeconds, lengthOfCues(cueSeconds) + extraSeconds), null);
    }),
    OPTIONS,
  );
});
