import assert from "node:assert/strict";
import { setTimeout as sleep } from "node:timers/promises";
import { atOnce, eventually, newMember, readAllPages } from "./client.js";
import { PRIVATE_TEXT } from "./privateData.js";
import { aSlip, idsOf } from "./records.js";

const MEMBER_COUNT = 6;
const RETRY_DELAY_MS = 20;
const WRITES_PER_WAIT = 20;

/**
 * Simulates two phones for each of MEMBER_COUNT accounts against `getServer()`. One writes as the
 * app's outbox does: sequentially, retrying until acknowledged. The other syncs continuously.
 */
export async function startWriteLoad(t, getServer) {
  const members = await atOnce(MEMBER_COUNT, () => newMember(getServer().url));
  let acknowledgedCount = 0;
  let retryCount = 0;
  let isWriting = true;
  let isSyncing = true;

  async function sendWithRetry(member, method, path, body) {
    while (true) {
      t.signal.throwIfAborted();
      const client = getServer().createClientFor(member);
      const response = await client.send(method, path, body).catch(() => null);
      if (response?.status === 200) return response.body;
      if (response) assert.equal(response.status, 503, `${method} ${path} gave ${response.status}`);
      retryCount += 1;
      await sleep(RETRY_DELAY_MS);
    }
  }

  /** Returns the ids of the acknowledged slips. */
  async function runWriter(member) {
    const slipIds = [];
    while (isWriting) {
      // A single-statement write, then a multi-statement transaction.
      const { id } = await sendWithRetry(member, "POST", "/slips", aSlip({ note: PRIVATE_TEXT }));
      await sendWithRetry(member, "PUT", "/plan", { reasons: [PRIVATE_TEXT, id] });
      slipIds.push(id);
      acknowledgedCount += 1;
    }
    return slipIds;
  }

  /** Returns the second phone's state. Its last sync starts after the writers have stopped. */
  async function runReader(member) {
    const phone = { cursor: "", plan: null, slipIds: new Set() };
    async function syncPhone() {
      const { cursor, plan, slips } = await sendWithRetry(
        member,
        "GET",
        `/sync?cursor=${phone.cursor}`,
      );
      Object.assign(phone, { cursor, plan });
      for (const { id } of slips) phone.slipIds.add(id);
    }
    while (isSyncing) await syncPhone();
    await syncPhone();
    return phone;
  }

  const writers = Promise.all(members.map(runWriter));
  const readers = Promise.all(members.map(runReader));

  return {
    members,

    /** Asserts that each acknowledged write was stored once, in order, and reached the reader. */
    async stopAndVerify() {
      isWriting = false;
      const acknowledgedIds = await writers;
      isSyncing = false;
      const phones = await readers;
      assert.ok(retryCount > 0, "retryCount is 0, so the injected failure affected no request");

      for (const [index, member] of members.entries()) {
        const expectedIds = acknowledgedIds[index];
        const storedSlips = await readAllPages(getServer().createClientFor(member), "/slips");
        assert.deepEqual(idsOf(storedSlips), expectedIds);
        assert.deepEqual(phones[index].slipIds, new Set(expectedIds));
        assert.deepEqual(phones[index].plan.reasons, [PRIVATE_TEXT, expectedIds.at(-1)]);
      }
    },

    waitForWrites() {
      const expectedCount = acknowledgedCount + WRITES_PER_WAIT;
      return eventually(() => acknowledgedCount >= expectedCount);
    },
  };
}
