import { backoffMs } from "../api/backoff";
import { accountStore, confirmedData, currentAccountId } from "./accountStore";
import { COLLECTIONS, mergeRows } from "./collections";
import { deviceStore } from "./deviceStore";
import { callServer } from "./server";
import { WRITES } from "./writes";

const WORTH_RETRYING = [401, 408, 429];

let running = null;
let wantedAgain = false;
let misses = 0;
let retryTimer;

/**
 * Sends the outbox, then fetches what changed elsewhere, retrying by itself until both are done.
 * One run goes at a time. Resolves to the error that stopped it, or null.
 */
export function sync() {
  wantedAgain = true;
  running ??= runUntilQuiet();
  return running;
}

async function runUntilQuiet() {
  let fault = null;
  clearTimeout(retryTimer);
  while (wantedAgain) {
    wantedAgain = false;
    fault = await exchange().catch((error) => error);
  }
  running = null;
  if (fault) retryTimer = setTimeout(sync, backoffMs(misses));
  misses = fault ? misses + 1 : 0;
  return fault;
}

async function exchange() {
  const { session } = deviceStore.getState().records;
  if (session && !session.expired) {
    await sendOutbox(session.accountId);
    await fetchChanges(session.accountId);
  }
  return null;
}

async function sendOutbox(accountId) {
  while (accountId === currentAccountId() && accountStore.getState().records.outbox?.length) {
    const [item] = accountStore.getState().records.outbox;
    const taken = await deliver(item);
    await accountStore.save(
      (records) => ({
        ...(taken
          ? WRITES[item.kind].apply(confirmedData(records), item.payload)
          : { setAside: [...(records.setAside ?? []), item] }),
        outbox: records.outbox.filter(({ id }) => id !== item.id),
      }),
      accountId,
    );
  }
}

/** False if the server will never take this item. Throws if a later try may succeed. */
async function deliver({ kind, payload }) {
  try {
    await callServer(...WRITES[kind].call(payload));
    return true;
  } catch (error) {
    const { status } = error;
    if (status >= 400 && status < 500 && !WORTH_RETRYING.includes(status)) return false;
    throw error;
  }
}

async function fetchChanges(accountId) {
  let more = true;
  while (more && accountId === currentAccountId()) {
    const { cursor } = accountStore.getState().records;
    const query = cursor ? `?cursor=${encodeURIComponent(cursor)}` : "";
    const page = await callServer("GET", `/sync${query}`);
    await accountStore.save((records) => changedRecords(records, page), accountId);
    more = page.more;
  }
}

// The cursor is written last, so a write cut short is fetched again.
function changedRecords(records, page) {
  const changed = {};
  for (const name of Object.keys(COLLECTIONS)) {
    if (page[name].length > 0) changed[name] = mergeRows(name, records[name] ?? [], page[name]);
  }
  // The profile opens the app, so it waits for the last page: half a history shows a wrong timer.
  const wholes = page.more ? [] : ["account", "entitlement", "plan", "profile"];
  for (const name of [...wholes, "cursor"]) {
    if (JSON.stringify(page[name]) !== JSON.stringify(records[name])) changed[name] = page[name];
  }
  return changed;
}
