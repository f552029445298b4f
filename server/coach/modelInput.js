import { measureProgress } from "@leeward/rules/progress";
import { desc, eq, isNull } from "drizzle-orm";
import { ownRow } from "../account/accounts.js";
import { slips, testResults, users } from "../db/schema/index.js";
import { given, prepared } from "../db/statements.js";
import { selectMessagesBefore } from "./messages.js";

const MESSAGES_SHOWN = 20;

const selectBackground = prepared("select_coach_background", (db) =>
  db.query.users.findFirst({
    columns: { currency: true },
    where: eq(users.id, given("userId")),
    with: {
      profile: {
        columns: {
          costPerDay: true,
          dailyUnits: true,
          displayName: true,
          products: true,
          quitAt: true,
        },
      },
      slips: {
        columns: { at: true },
        limit: 1,
        orderBy: desc(slips.at),
        where: isNull(slips.deletedAt),
      },
      testResults: {
        columns: { score: true, triggers: true },
        limit: 1,
        orderBy: desc(testResults.createdAt),
      },
    },
  }),
);

/** All that the model is told in order to answer one message. It holds no id and no address. */
export async function gatherModelInput(db, { exchange, userId }) {
  const [background, newestFirst] = await Promise.all([
    selectBackground(db, { userId }),
    selectMessagesBefore(db, { count: MESSAGES_SHOWN, exchange, role: "coach", userId }),
  ]);
  const {
    currency,
    profile,
    slips: lastSlip,
    testResults: [result],
  } = ownRow(background);

  return {
    context: {
      daysSmokeFree: profile.quitAt && countDays(profile, lastSlip),
      profile: { ...profile, currency, quitAt: profile.quitAt && profile.quitAt.toISOString() },
      score: result?.score ?? null,
      triggers: result?.triggers ?? [],
    },
    messages: newestFirst.reverse().map(({ role, text }) => ({ role, text })),
  };
}

function countDays(profile, slipsLogged) {
  const slipTimes = slipsLogged.map(({ at }) => at.getTime());
  return measureProgress({ ...profile, quitAt: profile.quitAt.getTime(), slipTimes }, Date.now())
    .days;
}
