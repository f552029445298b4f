import { request } from "../api/http";
import { accountStore, currentAccountId } from "./accountStore";
import { forgetToken, readToken } from "./credentials";
import { deviceStore } from "./deviceStore";
import { callServer } from "./server";
import { eraseAccountFromPhone } from "./session";

let running = null;

/**
 * Deletes the account from the server, then from the phone. Resolves to "deleted", "refused",
 * "unsure" (no word from the server yet) or "unfinished" (the phone is still to be cleared).
 * If it rejects, nothing was deleted.
 */
export async function deleteAccount(services) {
  const accountId = currentAccountId();
  const earlier = await settleDeletion(services);
  if (earlier && earlier !== "refused") return earlier;

  return exclusively(async () => {
    // Proves the token, so that from here on a 401 can only mean that the account is gone.
    await callServer("GET", "/profile");
    await remember({ accountId });
    // A second request waits for a first whose reply was lost, so the two cannot cross.
    const gone = (await askToDelete(accountId)) || (await askToDelete(accountId));
    return conclude(services, { accountId, gone });
  });
}

/** Finishes a deletion that a lost reply or a closed app left open. Resolves to null if none was. */
export async function settleDeletion(services) {
  const { deletion } = deviceStore.getState().records;
  return running ?? (deletion ? exclusively(() => conclude(services, deletion)) : null);
}

/**
 * Erases the current account from the phone if the server confirms that another phone deleted it.
 * A 401 is not confirmation: an expired session or a restored database gives one too. Resolves to
 * an outcome of deleteAccount, or to null if there is no confirmation.
 */
export async function applyRemoteDeletion(services) {
  const accountId = currentAccountId();
  const token = await readToken(accountId);
  if (!token) return null;
  const { deleted } = await request("POST", "/account/deletion-status", { body: { token } });
  if (deleted !== true) return null;
  return running ?? exclusively(() => conclude(services, { accountId, gone: true }));
}

function exclusively(task) {
  running = task().finally(() => {
    running = null;
  });
  return running;
}

async function askToDelete(accountId) {
  return ["accepted", "unauthorized"].includes(await answerTo("DELETE", "/account", accountId));
}

async function conclude(services, { accountId, gone }) {
  const answer = gone ? "unauthorized" : await answerTo("GET", "/profile", accountId);
  if (answer === "unauthorized") {
    return clearPhone(services, accountId).then(
      () => "deleted",
      () => "unfinished",
    );
  }
  if (answer !== "accepted") return "unsure";
  await remember(null);
  return "refused";
}

// Not through callServer, which would take the 401 for an expired session and open Sign-in.
async function answerTo(method, path, accountId) {
  return request(method, path, { token: await readToken(accountId) }).then(
    () => "accepted",
    (error) => error.code,
  );
}

// Reminders and the push token follow the session, so they go when it ends.
async function clearPhone({ recordings, sharing }, accountId) {
  // On a full phone this note cannot be written until the recordings have made room.
  await remember({ accountId, gone: true }).catch(() => {});
  await recordings.removeAll(accountId);
  await sharing.discardCopies();
  if (accountId === currentAccountId()) {
    await eraseAccountFromPhone();
  } else {
    if (await readToken(accountId)) await forgetToken();
    await accountStore.erase(accountId);
  }
  await remember(null);
}

function remember(deletion) {
  return deviceStore.save(() => ({ deletion }));
}
