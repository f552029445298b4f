import { localDayOf } from "@leeward/rules/days";
import { chartTriggers, scoreTest } from "@leeward/rules/score";
import { DAY_MS, MINUTE_MS } from "@leeward/rules/time";

const LESSON_COUNT = 28;

const ANSWERS = {
  amount: "up_to_20",
  attempts: "one_or_two",
  company: "friends",
  cost: "middle",
  feeling: "tense",
  firstUse: "within_30",
  holdingOff: "restless",
  night: "never",
  products: "cigarette",
  routine: "coffee",
  stress: "usually",
  urges: "strong",
};

/** The test logins, by the name before @leeward.test, and then the authors of the sample posts. */
export function sampleAccounts() {
  const annual = { daysLeft: 245, plan: "annual" };
  return {
    member: {
      history: {
        crisisSessions: [crisis(2, 8, "coffee"), crisis(2, 17, "stress"), crisis(1, 13, "meals")],
        rituals: [ritual(2, 0), ritual(1, 1)],
        testResults: [testResult(3, ANSWERS)],
      },
      profile: quitter("Sam", 3),
      subscription: { ...annual, daysLeft: 362 },
    },
    veteran: {
      history: veteranHistory(),
      profile: { ...quitter("Robin", 120), costPerDay: 14.5, dailyUnits: 25, plan: veteranPlan() },
      subscription: annual,
    },
    lapsed: {
      history: { testResults: [testResult(21, { ...ANSWERS, products: "vape" })] },
      profile: { ...quitter(null, 21), costPerDay: 6, dailyUnits: 15, products: ["vape"] },
      subscription: { daysLeft: -7, plan: "weekly" },
    },
    moderator: { profile: quitter(null, 400), staff: true, subscription: annual },
    moderator2: { profile: quitter(null, 200), staff: true, subscription: annual },
    deniz: { profile: quitter("Deniz", 31) },
    ines: { profile: quitter("Inés", 9) },
    theo: { profile: quitter("Theo", 366) },
  };
}

function quitter(displayName, daysIn) {
  return {
    costPerDay: 12,
    dailyUnits: 20,
    displayName,
    products: ["cigarette"],
    quitAt: daysAgo(daysIn),
  };
}

/** Cravings thin out over four months, and come mostly after work. Two ended in a slip. */
function veteranHistory() {
  const missedDays = [103, 102, 88, 71, 46, 45, 30, 19];
  const afterWork = [
    119, 118, 117, 116, 114, 112, 109, 106, 99, 93, 85, 76, 64, 52, 38, 24, 13, 5, 2,
  ];
  const slipped = [
    { ...crisis(104, 18, "stress"), outcome: "slipped" },
    { ...crisis(47, 22, "alcohol"), outcome: "slipped" },
  ];
  const notes = ["A long day, and a colleague offered.", "Birthday drinks. One, outside the pub."];

  return {
    attempts: [{ endedAt: daysAgo(281), startedAt: daysAgo(300) }],
    crisisSessions: [
      ...afterWork.map((days) => crisis(days, 18, days % 4 === 0 ? "boredom" : "stress")),
      ...[119, 117, 113, 101, 80, 33].map((days) => crisis(days, 8, "coffee")),
      ...[115, 96, 58].map((days) => crisis(days, 13, "meals")),
      ...[110, 68, 6].map((days) => crisis(days, 21, "friends")),
      ...slipped,
    ],
    rituals: Array.from({ length: 120 }, (_, index) => 120 - index)
      .filter((days) => !missedDays.includes(days))
      .map(ritual),
    slips: slipped.map(({ endedAt }, index) => ({ at: endedAt, note: notes[index] })),
    testResults: [
      testResult(121, { ...ANSWERS, amount: "up_to_30", company: "drinking", stress: "always" }),
      testResult(14, {
        ...ANSWERS,
        amount: "up_to_2",
        firstUse: "not_daily",
        holdingOff: "easy",
        urges: "noticeable",
      }),
    ],
  };
}

function veteranPlan() {
  return {
    checklist: { askAboutAids: true, clearOut: true, planTriggers: true, tellSomeone: true },
    goal: { name: "Two weeks in Portugal", price: 2200 },
    ifThen: {
      alcohol: "hold a cold soft drink and stay indoors when the others go out",
      coffee: "drink it at the kitchen table, with the crossword",
      stress: "walk once round the block before I answer anything",
    },
    reasons: ["To keep up with my daughter on her bike", "To wake up without coughing"],
  };
}

function ritual(days, index) {
  const settled = Math.min(2, Math.floor(index / 35));
  return {
    committed: index % 9 !== 8,
    craving: 4 - settled + [0, 1, 0, -1, 0, -1, 0][index % 7],
    date: localDayOf(daysAgo(days)),
    lessonId: `lesson-${String((index % LESSON_COUNT) + 1).padStart(2, "0")}`,
    mood: 2 + settled + [1, 0, 1, 0, 0][index % 5],
  };
}

function crisis(days, hour, trigger) {
  const startedAt = daysAgo(days).setHours(hour, (days * 7) % 50, 0, 0);
  return {
    endedAt: new Date(startedAt + (2 + (days % 4)) * MINUTE_MS),
    outcome: "resisted",
    startedAt: new Date(startedAt),
    stepsReached: 3 + (days % 3),
    trigger,
  };
}

function testResult(days, answers) {
  return {
    ...scoreTest(answers),
    answers,
    createdAt: daysAgo(days),
    triggers: chartTriggers(answers),
  };
}

function daysAgo(days) {
  return new Date(Date.now() - days * DAY_MS);
}
