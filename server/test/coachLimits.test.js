import assert from "node:assert/strict";
import { once } from "node:events";
import { mock, test } from "node:test";
import { HOUR_MS } from "@leeward/rules/time";
import fc from "fast-check";
import { allowanceAt } from "../coach/allowance.js";
import { HEARTBEAT_MS } from "../coach/sockets.js";
import { atOnce, newMember, tally } from "./support/client.js";
import { askUntilCapped, endingOf, openCoach } from "./support/coachSocket.js";
import { waitIfNearMidnight } from "./support/midnight.js";
import { startTestServer } from "./support/testServer.js";

const PAGO_PAGO_OFFSET_HOURS = -11;

mock.timers.enable({ apis: ["setInterval"] });
const { model, query, url } = await startTestServer();

test("the 50th message passes and the 51st does not, whatever the user tries", async () => {
  await waitIfNearMidnight(PAGO_PAGO_OFFSET_HOURS);
  const member = await newMember(url);
  await member.put("/profile", { timezone: "Pacific/Pago_Pago" });
  const coach = await openCoach(member);
  assert.deepEqual(tally(await askUntilCapped(coach)), { cap: 1, done: 50 });

  await member.delete("/coach/messages");
  await member.put("/profile", { timezone: "Pacific/Kiritimati" });
  const refused = await (await openCoach(member)).ask("One more");
  assert.deepEqual(refused, { code: "cap", remaining: 0, text: "", type: "error" });
  assert.equal(model.inputs.length, 50);

  const card = await coach.ask("I want to kill myself");
  assert.deepEqual([card.code, card.kind, card.remaining], ["crisis", "self_harm", 0]);

  await query("update coach_states set day = day - 1 where user_id = $1", member.id);
  assert.equal((await coach.ask("Good morning")).remaining, 49);
});

test("parallel sockets share the 50", async () => {
  const member = await newMember(url);
  const endings = await atOnce(4, async () => askUntilCapped(await openCoach(member)));
  assert.equal(tally(endings.flat()).done, 50);
});

test("the count starts again at local midnight, also on the night the clocks change", () => {
  const counted = { day: "2027-03-28", timezone: "Europe/Berlin", used: 50 };
  assert.equal(
    allowanceAt(counted, "Europe/Berlin", Date.parse("2027-03-28T23:59:59+02:00")).used,
    50,
  );
  assert.equal(
    allowanceAt(counted, "Europe/Berlin", Date.parse("2027-03-29T00:00:00+02:00")).used,
    0,
  );
});

test("however the time zone is changed, no day is counted twice or ended early", () => {
  const OFFSETS = {
    "Asia/Kolkata": 5.5,
    "Pacific/Kiritimati": 14,
    "Pacific/Pago_Pago": -11,
    UTC: 0,
  };
  const move = fc.record({ hours: fc.nat(30), zone: fc.constantFrom(...Object.keys(OFFSETS)) });

  fc.assert(
    fc.property(fc.array(move, { minLength: 5 }), (moves) => {
      let now = Date.parse("2027-01-01T00:30Z");
      let counted = allowanceAt({}, "UTC", now);
      for (const { hours, zone } of moves) {
        now += hours * HOUR_MS;
        const next = allowanceAt(counted, zone, now);
        const countedDayEnds = Date.parse(counted.day) + (24 - OFFSETS[counted.timezone]) * HOUR_MS;
        if (next !== counted) assert.ok(next.day > counted.day && now >= countedDayEnds);
        counted = next;
      }
    }),
    { seed: 50 },
  );
});

test("a socket that stops answering pings is dropped, and one that answers is kept", async () => {
  const member = await newMember(url);
  const [alive, silent] = [await openCoach(member), await openCoach(member, { autoPong: false })];

  mock.timers.tick(HEARTBEAT_MS);
  await once(alive.socket, "ping");
  await alive.ask("This follows the pong");
  mock.timers.tick(HEARTBEAT_MS);

  assert.equal(await silent.closed, 1006);
  assert.equal(endingOf(await alive.ask("Hello")), "done");
});
