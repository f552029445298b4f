import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { chartTriggers, scoreTest } from "@leeward/rules/score";
import { atOnce, eventually, readAllPages, signIn } from "./support/client.js";
import {
  aCrisis,
  anAttempt,
  ANSWERS,
  aRitual,
  aSlip,
  aTestResult,
  idsOf,
  isoDaysAgo,
} from "./support/records.js";
import { startTestServer } from "./support/testServer.js";

const { db, query, url } = await startTestServer();

test("every kind of record is stored once when replayed, under its own account alone", async () => {
  const [member, other] = [await signIn(url), await signIn(url)];
  const records = {
    "/attempts": anAttempt(),
    "/crisis-sessions": aCrisis(),
    "/rituals": aRitual({ mood: 3 }),
    "/slips": aSlip(),
    "/test-results": aTestResult(),
  };

  for (const [path, record] of Object.entries(records)) {
    const [saved] = await atOnce(4, () => member.post(path, record));
    assert.deepEqual({ ...saved, ...record }, saved);
    assert.deepEqual(await readAllPages(member, path), [saved]);
    assert.deepEqual(await readAllPages(other, path), []);
  }
});

test("knowing a slip's id lets nobody else read, change or delete it", async () => {
  const [member, other] = [await signIn(url), await signIn(url)];
  const slip = await member.post("/slips", aSlip());

  assert.equal((await other.post("/slips", aSlip({ id: slip.id, note: "Mine" }))).note, "Mine");
  await other.put(`/slips/${slip.id}`, { note: "Changed" });
  await other.delete(`/slips/${slip.id}`);
  assert.deepEqual(await readAllPages(member, "/slips"), [slip]);
});

test("a slip from the future is kept at the present time", async () => {
  const member = await signIn(url);
  const before = isoDaysAgo(0);
  const { at } = await member.post("/slips", aSlip({ at: isoDaysAgo(-2) }));
  assert.ok(at >= before && at <= isoDaysAgo(0));
});

test("a slip from a phone whose clock runs ahead is not clamped to before quitAt", async () => {
  const member = await signIn(url);
  const quitAt = isoDaysAgo(-0.01);
  await member.put("/profile", { quitAt });
  const slip = await member.post("/slips", aSlip({ at: isoDaysAgo(-0.02) }));
  assert.equal(slip.at, quitAt);
});

test("a future slip is clamped to now when quitAt is more than a day ahead", async () => {
  const member = await signIn(url);
  await member.put("/profile", { quitAt: isoDaysAgo(-5) });
  const slip = await member.post("/slips", aSlip({ at: isoDaysAgo(-6) }));
  assert.ok(slip.at <= isoDaysAgo(0));
});

test("a note is counted in code points, trimmed, and rid of what cannot be stored", async () => {
  const member = await signIn(url);
  const full = "🌊".repeat(200);
  assert.equal((await member.post("/slips", aSlip({ note: ` ${full}\0\ud800\n` }))).note, full);
  assert.equal((await member.post("/slips", aSlip({ note: "  " }))).note, null);
});

test("a replay neither undoes an edit nor revives a deleted record, of which only the id is kept", async () => {
  const member = await signIn(url);
  const [slip, crisis] = [
    await member.post("/slips", aSlip()),
    await member.post("/crisis-sessions", aCrisis()),
  ];
  await member.put(`/slips/${slip.id}`, { note: "Edited" });
  assert.equal((await member.post("/slips", slip)).note, "Edited");

  for (const [path, record] of [
    ["/slips", slip],
    ["/crisis-sessions", crisis],
  ]) {
    await atOnce(2, () => member.delete(`${path}/${record.id}`));
    await member.delete(`${path}/${randomUUID()}`);
    await member.post(path, record);
    assert.deepEqual(await readAllPages(member, path), []);
  }
  await member.put(`/slips/${slip.id}`, { note: "Too late" });

  const { crisisSessions, slips } = await member.get("/account/export");
  for (const { deletedAt, id, ...content } of [slips[0], crisisSessions[0]]) {
    assert.deepEqual(new Set(Object.values(content)), new Set([null]));
  }
});

test("saves for one day merge by field, also when two phones send them at once", async () => {
  const member = await signIn(url);
  const parts = [
    { committed: true },
    { craving: 2, mood: 4 },
    { lessonId: "lesson-03", mood: null },
  ];
  await Promise.all(parts.map((part) => member.post("/rituals", aRitual(part))));

  const [ritual, ...rest] = await readAllPages(member, "/rituals");
  assert.deepEqual(rest, []);
  assert.deepEqual(
    ritual,
    aRitual({ committed: true, craving: 2, id: ritual.id, lessonId: "lesson-03", mood: 4 }),
  );

  await member.delete(`/rituals/${ritual.date}/check-in`);
  assert.deepEqual(await readAllPages(member, "/rituals"), [
    { ...ritual, craving: null, mood: null },
  ]);
});

test("a running crisis is updated, and a late copy of it does not undo its answer", async () => {
  const member = await signIn(url);
  const answered = aCrisis();
  const running = {
    ...answered,
    endedAt: answered.startedAt,
    outcome: "abandoned",
    stepsReached: 1,
  };

  for (const save of [running, answered, running]) await member.post("/crisis-sessions", save);
  assert.deepEqual(await readAllPages(member, "/crisis-sessions"), [answered]);
});

test("the score is recomputed, and only a chart that came with the result can be called AI", async () => {
  const member = await signIn(url);
  const local = await member.post(
    "/test-results",
    aTestResult({ aiSummary: "Made up", band: "low", score: 0 }),
  );
  assert.deepEqual(local, {
    ...local,
    ...scoreTest(ANSWERS),
    aiSummary: null,
    triggers: chartTriggers(ANSWERS),
  });

  const chart = { aiSummary: "Stress leads.", triggers: [{ name: "stress", weight: 0.9 }] };
  const shown = await member.post("/test-results", aTestResult(chart));
  assert.deepEqual(shown, { ...shown, ...chart });
});

test("sync returns each kind of record exactly as its POST did", async () => {
  const member = await signIn(url);
  const expected = {
    attempts: [await member.post("/attempts", anAttempt())],
    crisisSessions: [await member.post("/crisis-sessions", aCrisis())],
    rituals: [await member.post("/rituals", aRitual({ lessonId: "lesson-01", mood: 3 }))],
    slips: [await member.post("/slips", aSlip({ note: '"After" \\ dinner 🌊' }))],
    testResults: [await member.post("/test-results", aTestResult())],
  };

  const { attempts, crisisSessions, rituals, slips, testResults } = await member.get("/sync");
  assert.deepEqual({ attempts, crisisSessions, rituals, slips, testResults }, expected);
});

test("sync gives what changed after the cursor, deletions included", async () => {
  const member = await signIn(url);
  const slip = await member.post("/slips", aSlip());
  const attempt = await member.post("/attempts", anAttempt());
  const first = await member.get("/sync");
  assert.deepEqual([first.slips, first.attempts, first.more], [[slip], [attempt], false]);

  await member.delete(`/slips/${slip.id}`);
  const ritual = await member.post("/rituals", aRitual({ mood: 2 }));
  const second = await member.get(`/sync?cursor=${first.cursor}`);
  assert.deepEqual([second.attempts, second.rituals], [[], [ritual]]);
  assert.deepEqual(second.slips.map(Object.keys), [["deletedAt", "id"]]);

  const third = await member.get(`/sync?cursor=${second.cursor}`);
  assert.deepEqual(third, { ...second, rituals: [], slips: [] });
});

test("sync never steps over a write that commits late", async () => {
  const member = await signIn(url);
  const slip = await member.post("/slips", aSlip());
  const holder = await db.$client.connect();
  await holder.query("begin");
  await holder.query("select from slips where id = $1 for update", [slip.id]);

  async function waiting() {
    return (
      await query(
        "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
      )
    ).length;
  }
  const slowEdit = member.put(`/slips/${slip.id}`, { note: "Late" });
  await eventually(async () => (await waiting()) === 1);
  let overtook = false;
  const quickSave = member.post("/rituals", aRitual({ mood: 3 })).then(() => (overtook = true));
  await eventually(async () => overtook || (await waiting()) === 2);

  const { cursor } = await member.get("/sync");
  await holder.query("commit");
  holder.release();
  await Promise.all([slowEdit, quickSave]);
  assert.deepEqual((await member.get(`/sync?cursor=${cursor}`)).slips, [{ ...slip, note: "Late" }]);
});

test("years of history come in pages, whole, also to a phone whose cursor outran a restored backup", async () => {
  const member = await signIn(url);
  const stored = await query(
    `insert into rituals (id, user_id, revision, date, committed)
     select gen_random_uuid(), $1, n * 2, date '2020-01-01' + n, true from generate_series(1, 2500) n returning id`,
    member.id,
  );

  async function pullAll(start) {
    const pages = [{ cursor: start, more: true, rituals: [] }];
    while (pages.at(-1).more) pages.push(await member.get(`/sync?cursor=${pages.at(-1).cursor}`));
    assert.ok(pages.every(({ rituals }) => rituals.length <= 1000));
    assert.deepEqual(pages.flatMap(({ rituals }) => idsOf(rituals)).sort(), idsOf(stored).sort());
    return pages.at(-1).cursor;
  }

  await query("update users set revision = 5005 where id = $1", member.id);
  const cursor = await pullAll("");
  await query("update users set revision = 5000 where id = $1", member.id);
  await pullAll(cursor);
  assert.deepEqual(idsOf(await readAllPages(member, "/rituals")), idsOf(stored));
});
