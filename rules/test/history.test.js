import fc from "fast-check";
import assert from "node:assert/strict";
import { test } from "node:test";
import { localDayOf, shiftDay } from "../days.js";
import {
  countResisted,
  findEarliestDay,
  findLongestStreak,
  summarizeDay,
  summarizeWeek,
} from "../history.js";
import { countStreak } from "../streak.js";
import { HOUR_MS } from "../time.js";

process.env.TZ = "Europe/Berlin";

const TODAY = "2027-03-30";

function createHistory(overrides) {
  const quitPeriods = [{ end: Infinity, start: Date.parse("2027-03-05T23:20") }];
  return { crisisSessions: [], quitPeriods, rituals: [], slips: [], ...overrides };
}

function createCheckIn(date) {
  return { craving: 3, date, mood: 3 };
}

function createSlip(localTime) {
  return { at: new Date(localTime).toISOString() };
}

function createCrisis(localTime, outcome) {
  return { outcome, startedAt: new Date(localTime).toISOString() };
}

for (const [description, day, expected] of [
  ["a day before the quit date", "2027-03-04", "untracked"],
  ["a day on which the quit began at 23:20", "2027-03-05", "quitDay"],
  ["a whole day without a slip", "2027-03-06", "free"],
  ["today", TODAY, "inProgress"],
  ["tomorrow", "2027-03-31", "untracked"],
]) {
  test(`${description} has the status ${expected}`, () => {
    assert.equal(summarizeDay(createHistory(), day, TODAY).status, expected);
  });
}

test("a quit that begins at midnight makes its first day free", () => {
  const history = createHistory({
    quitPeriods: [{ end: Infinity, start: Date.parse("2027-03-05T00:00") }],
  });
  assert.equal(summarizeDay(history, "2027-03-05", TODAY).status, "free");
});

test("the day on which an attempt ended is not free", () => {
  const attempt = { end: Date.parse("2027-02-10T12:00"), start: Date.parse("2027-02-01T12:00") };
  const history = createHistory({ quitPeriods: [attempt, ...createHistory().quitPeriods] });
  const statuses = ["2027-02-09", "2027-02-10"].map(
    (day) => summarizeDay(history, day, TODAY).status,
  );
  assert.deepEqual(statuses, ["free", "untracked"]);
});

test("a slip at 00:30 belongs to the local day, not the UTC day", () => {
  const history = createHistory({ slips: [createSlip("2027-03-29T00:30")] });
  const statuses = ["2027-03-28", "2027-03-29"].map(
    (day) => summarizeDay(history, day, TODAY).status,
  );
  assert.deepEqual(statuses, ["free", "slip"]);
});

test("a ritual whose scores were deleted is not a check-in of its day", () => {
  const rituals = [{ committed: true, craving: null, date: TODAY, mood: null }];
  assert.equal(summarizeDay(createHistory({ rituals }), TODAY, TODAY).checkIn, null);
});

test("summarizeDay finds the same slips as a linear scan, across both clock changes", () => {
  const firstDays = fc.constantFrom("2027-03-26", "2027-10-29");
  const property = fc.property(
    firstDays,
    fc.array(fc.nat(120), { minLength: 20, maxLength: 80 }),
    fc.nat(4),
    (firstDay, hourOffsets, dayOffset) => {
      const slips = hourOffsets
        .toSorted((first, second) => first - second)
        .map((hours) => createSlip(Date.parse(firstDay) + hours * HOUR_MS));
      const day = shiftDay(firstDay, dayOffset);
      const expected = slips.filter(({ at }) => localDayOf(at) === day);
      assert.deepEqual(summarizeDay(createHistory({ slips }), day, day).slips, expected);
    },
  );
  fc.assert(property, { seed: 74 });
});

test("the week covers today and the six days before it", () => {
  const history = createHistory({
    crisisSessions: [
      createCrisis("2027-03-23T23:59", "resisted"),
      createCrisis("2027-03-24T00:00", "resisted"),
    ],
    rituals: ["2027-03-23", "2027-03-24", TODAY].map(createCheckIn),
    slips: ["2027-03-23T20:00", "2027-03-25T10:00", "2027-03-25T11:00"].map(createSlip),
  });
  assert.deepEqual(summarizeWeek(history, TODAY), {
    checkInCount: 2,
    resistedCount: 1,
    slipFreeDayCount: 6,
    trackedDayCount: 7,
  });
});

test("the week does not count days before the quit date as slip-free", () => {
  assert.equal(summarizeWeek(createHistory(), "2027-03-06").slipFreeDayCount, 2);
});

test("countResisted ignores slipped and abandoned sessions", () => {
  const sessions = ["resisted", "slipped", "abandoned"].map((outcome) => ({ outcome }));
  assert.equal(countResisted(sessions), 1);
});

test("the earliest day is that of a check-in made before the quit date", () => {
  const history = createHistory({ rituals: [createCheckIn("2027-02-27")] });
  assert.equal(findEarliestDay(history, TODAY), "2027-02-27");
});

test("the earliest day is today while the quit date is in the future", () => {
  assert.equal(findEarliestDay(createHistory(), "2027-02-20"), "2027-02-20");
});

test("a day with only a commitment interrupts the longest streak", () => {
  const rituals = [
    createCheckIn("2027-03-01"),
    { committed: true, date: "2027-03-02" },
    createCheckIn("2027-03-03"),
  ];
  assert.equal(findLongestStreak(rituals), 1);
});

test("the longest streak equals the highest streak of any day", () => {
  const property = fc.property(
    fc.uniqueArray(fc.nat(20), { maxLength: 18, size: "max" }),
    (offsets) => {
      const days = offsets.map((offset) => shiftDay("2027-03-20", offset)).sort();
      const expected = Math.max(0, ...days.map((day) => countStreak(days, day)));
      assert.equal(findLongestStreak(days.map(createCheckIn)), expected);
    },
  );
  fc.assert(property, { seed: 75 });
});
