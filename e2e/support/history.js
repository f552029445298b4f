import { randomUUID } from "node:crypto";
import { daysAgo, query } from "./users.js";

const DAY_SERIES = "generate_series(1, $2::int) as age, users where users.id = $1";
const DAY_START = "date_trunc('day', now(), 'UTC') - age * interval '24 hours'";

export async function createSlips(user, agesInDays) {
  for (const age of agesInDays) {
    await user.call("POST", "/slips", { at: daysAgo(age), id: randomUUID() });
  }
}

/**
 * Fills the `dayCount` days before today (UTC) with a check-in each day, a resisted crisis every
 * second day, mostly at 18:00, and a slip every 400th day. SQL, because the API takes one row a call.
 */
export async function insertHistory(user, dayCount) {
  const statements = [
    `insert into rituals (id, user_id, revision, date, committed, mood, craving)
     select gen_random_uuid(), $1, revision + age, (now() at time zone 'UTC')::date - age, true,
       4 - 3 * age / ($2 + 1) + age % 3 / 2, 1 + 4 * age / ($2 + 1) + age % 4 / 3
     from ${DAY_SERIES}`,
    `insert into crisis_sessions
       (id, user_id, revision, started_at, ended_at, steps_reached, outcome, trigger)
     select gen_random_uuid(), $1, revision + $2 + age, started_at, started_at, 3, 'resisted',
       (array['coffee', 'stress', 'stress'])[1 + age % 3]::craving_trigger
     from (
       select age, revision,
         ${DAY_START} + (array[8, 18, 18])[1 + age % 3] * interval '1 hour' as started_at
       from ${DAY_SERIES} and age % 2 = 0
     ) as days`,
    `insert into slips (id, user_id, revision, at)
     select gen_random_uuid(), $1, revision + 2 * $2 + age, ${DAY_START} + interval '22 hours'
     from ${DAY_SERIES} and age % 400 = 0`,
    "update users set revision = revision + 3 * $2::int where id = $1",
  ];
  for (const statement of statements) await query(statement, [user.id, dayCount]);
}
