import { DAY_MS } from "@leeward/rules/time";
import fc from "fast-check";
import { runInThisContext } from "node:vm";
import { REMINDER_KINDS, REMINDERS_PER_KIND } from "../../notifications/kinds";
import { planReminders } from "../../notifications/planner";

// Jest's `process.env` is a copy, and only TZ on the real one changes the time zone of Date.
const { env } = runInThisContext("process");
const ORIGINAL_TIMEZONE = Intl.DateTimeFormat().resolvedOptions().timeZone;

const QUIT_AT = Date.parse("2027-02-01T12:00Z");
const EARLY_MORNING = "2027-02-10T06:00Z";
const DEFAULT_INPUT = {
  hardestTime: { hour: 18 },
  quitAt: QUIT_AT,
  rituals: [],
  since: QUIT_AT,
  switches: { evening: true, headsUp: true, milestone: true, morning: true },
  times: { evening: { hour: 20, minute: 0 }, morning: { hour: 8, minute: 0 } },
  until: Infinity,
};

beforeEach(() => {
  env.TZ = "UTC";
});

afterAll(() => {
  env.TZ = ORIGINAL_TIMEZONE;
});

/** The reminders of `kind` planned at `now`, with each `time` as a UTC string to the minute. */
function getReminders(kind, now, overrides) {
  return planReminders({ ...DEFAULT_INPUT, ...overrides }, Date.parse(now))
    .filter((reminder) => reminder.kind === kind)
    .map(({ milestoneId, time }) => ({
      milestoneId,
      time: `${new Date(time).toISOString().slice(0, 16)}Z`,
    }));
}

function getNextTime(kind, now, overrides) {
  return getReminders(kind, now, overrides)[0].time;
}

describe("morning and evening", () => {
  test.each([
    ["Europe/Berlin", "2027-02-10T07:00Z"],
    ["America/New_York", "2027-02-10T13:00Z"],
  ])("08:00 in %s is %s", (timezone, expected) => {
    env.TZ = timezone;
    expect(getNextTime("morning", EARLY_MORNING)).toBe(expected);
  });

  test("the local time is constant across a daylight saving transition", () => {
    env.TZ = "Europe/Berlin";
    const [before, after] = getReminders("morning", "2027-03-27T00:00Z");
    expect([before.time, after.time]).toEqual(["2027-03-27T07:00Z", "2027-03-28T06:00Z"]);
  });

  test("a local time that daylight saving skips is scheduled an hour later", () => {
    env.TZ = "Europe/Berlin";
    const times = { ...DEFAULT_INPUT.times, morning: { hour: 2, minute: 30 } };
    expect(getNextTime("morning", "2027-03-27T12:00Z", { times })).toBe("2027-03-28T01:30Z");
  });

  test("a commitment skips only that day's morning reminder", () => {
    const rituals = [{ committed: true, date: "2027-02-10", mood: null }];
    expect(getNextTime("morning", EARLY_MORNING, { rituals })).toBe("2027-02-11T08:00Z");
    expect(getNextTime("evening", EARLY_MORNING, { rituals })).toBe("2027-02-10T20:00Z");
  });

  test("a check-in skips only that day's evening reminder", () => {
    const rituals = [{ committed: false, craving: 2, date: "2027-02-10", mood: 3 }];
    expect(getNextTime("morning", EARLY_MORNING, { rituals })).toBe("2027-02-10T08:00Z");
    expect(getNextTime("evening", EARLY_MORNING, { rituals })).toBe("2027-02-11T20:00Z");
  });
});

describe("milestones", () => {
  test("a quit date 115 days back schedules no past milestone", () => {
    expect(getReminders("milestone", "2027-05-27T12:00Z")).toEqual([
      { milestoneId: "9mo", time: "2027-10-29T12:00Z" },
      { milestoneId: "1y", time: "2028-02-01T12:00Z" },
    ]);
  });

  test("one reached at night is deferred to 09:00", () => {
    const now = "2027-02-10T15:00Z";
    expect(getReminders("milestone", now, { since: Date.parse(now) })).toContainEqual({
      milestoneId: "8h",
      time: "2027-02-11T09:00Z",
    });
  });

  test("a deferred one is dropped if the next is due by then", () => {
    const now = "2027-02-10T23:00Z";
    const [first] = getReminders("milestone", now, { since: Date.parse(now) });
    expect(first).toEqual({ milestoneId: "8h", time: "2027-02-11T09:00Z" });
  });
});

describe("the heads-up", () => {
  test("is not scheduled without a hardest time", () => {
    expect(getReminders("headsUp", EARLY_MORNING, { hardestTime: null })).toEqual([]);
  });

  test.each([
    [18, "2027-02-10T17:45Z"],
    [0, "2027-02-10T23:45Z"],
  ])("is 15 minutes before hour %i", (hour, expected) => {
    expect(getNextTime("headsUp", EARLY_MORNING, { hardestTime: { hour } })).toBe(expected);
  });

  test("is not scheduled before quitAt", () => {
    const hardestTime = { hour: 9 };
    expect(getNextTime("headsUp", "2027-01-20T06:00Z", { hardestTime })).toBe("2027-02-02T08:45Z");
  });
});

describe("for any input", () => {
  const instant = fc.integer({ max: QUIT_AT + 400 * DAY_MS, min: QUIT_AT - 30 * DAY_MS });
  const timeOfDay = fc.record({ hour: fc.nat(23), minute: fc.nat(59) });
  const scenarios = fc.record({
    kind: fc.constantFrom(...REMINDER_KINDS),
    now: instant,
    switches: fc.record(Object.fromEntries(REMINDER_KINDS.map((kind) => [kind, fc.boolean()]))),
    times: fc.record({ evening: timeOfDay, morning: timeOfDay }),
    timezone: fc.constantFrom("America/Santiago", "Asia/Kathmandu", "Australia/Lord_Howe"),
    until: instant,
  });

  /** Calls `assertion(plannedTimes, scenario)` for one kind of each generated plan. */
  function assertProperty(assertion) {
    const property = fc.property(scenarios, (scenario) => {
      const { kind, now, timezone, ...overrides } = scenario;
      env.TZ = timezone;
      const plannedTimes = planReminders({ ...DEFAULT_INPUT, ...overrides }, now)
        .filter((reminder) => reminder.kind === kind)
        .map(({ time }) => time);
      assertion(plannedTimes, scenario);
    });
    fc.assert(property, { seed: 64 });
  }

  test("every reminder is between now and the end of the subscription", () => {
    assertProperty((plannedTimes, { now, until }) =>
      expect(plannedTimes.filter((time) => time <= now || time >= until)).toEqual([]),
    );
  });

  test("a kind that is switched off has no reminder", () => {
    assertProperty((plannedTimes, { kind, switches }) => {
      fc.pre(!switches[kind]);
      expect(plannedTimes).toEqual([]);
    });
  });

  test("no kind exceeds its share of the iOS limit", () => {
    assertProperty((plannedTimes) =>
      expect(plannedTimes.length).toBeLessThanOrEqual(REMINDERS_PER_KIND),
    );
  });

  test("no kind has two reminders at one time", () => {
    assertProperty((plannedTimes) => expect(new Set(plannedTimes).size).toBe(plannedTimes.length));
  });
});
