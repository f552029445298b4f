import { DAY_MS } from "@leeward/rules/time";
import { randomUUID } from "node:crypto";
import pg from "pg";
import { DATABASE_URL, SERVER_URL } from "./addresses.js";

export const ANSWERS = {
  amount: "up_to_20",
  attempts: "one_or_two",
  company: "friends",
  cost: "middle",
  feeling: "tense",
  firstUse: "within_30",
  holdingOff: "on_my_mind",
  night: "never",
  products: "cigarette",
  routine: "coffee",
  stress: "always",
  urges: "strong",
};

const signedIn = new Map();

export function freshAddress() {
  return `${randomUUID()}@example.com`;
}

export function daysAgo(days) {
  return new Date(Date.now() - days * DAY_MS).toISOString();
}

export async function codeSentTo(email) {
  const { text } = await callApi(null, "GET", `/dev/mail?to=${encodeURIComponent(email)}`);
  return /\b\d{6}\b/.exec(text)[0];
}

/** `{id, email, token, call(method, path, body)}`. Kept, since an address gets ten codes an hour. */
export function userAt(email) {
  if (!signedIn.has(email)) signedIn.set(email, signInByApi(email));
  return signedIn.get(email);
}

/** A new subscriber who has taken the test. `profile` overrides any field. */
export async function createMember(profile) {
  const user = await userAt(freshAddress());
  await user.call("POST", "/entitlement", { receipt: `dev:annual:${randomUUID()}` });
  await user.call("POST", "/test-results", { answers: ANSWERS, id: randomUUID() });
  await user.call("PUT", "/profile", {
    costPerDay: 12,
    currency: "USD",
    dailyUnits: 20,
    locale: "en-US",
    products: ["cigarette"],
    quitAt: daysAgo(3),
    ...profile,
  });
  return user;
}

/** Opens the app at `path` with `user` signed in. Reloads preserve what the app has stored. */
export async function openAppAsUser(page, user, path = "/") {
  const { more: hasMorePages, ...syncedRecords } = await user.call("GET", "/sync");
  // A history of several pages is left for the app to sync, which it does on the root route.
  const storageEntries = buildStorageEntries(user, hasMorePages ? {} : syncedRecords);
  const initialPath = hasMorePages ? "/" : path;

  const initScript = await page.addInitScript((entries) => {
    for (const [key, value] of entries) localStorage.setItem(key, JSON.stringify(value));
  }, storageEntries);
  await page.goto(initialPath);
  await initScript.dispose();
  if (initialPath === "/") await page.getByRole("heading", { level: 1 }).waitFor();
  if (initialPath !== path) await page.goto(path);
}

function buildStorageEntries({ id: accountId, token }, syncedRecords) {
  const recordEntries = Object.entries(syncedRecords).map(([name, record]) => {
    const value = Array.isArray(record) ? toStoredRows(record) : record;
    return [`leeward:${accountId}:${name}`, { value, version: 1 }];
  });
  return [
    ...recordEntries,
    ["leeward:device:session", { value: { accountId }, version: 1 }],
    ["leeward-dev:token", { accountId, token }],
  ];
}

// GET /sync returns rows in write order. The app stores them oldest first, without deleted rows.
function toStoredRows(rows) {
  return rows
    .filter((row) => !row.deletedAt)
    .sort((first, second) => getRowTime(first) - getRowTime(second));
}

function getRowTime(row) {
  return Date.parse(row.date ?? row.at ?? row.startedAt ?? row.createdAt);
}

/** Runs SQL on the test database, for what no API call can arrange or see. */
export async function query(text, values) {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  try {
    return (await client.query(text, values)).rows;
  } finally {
    await client.end();
  }
}

export function expireSubscription(user) {
  return query(
    "update entitlements set expires_at = now() - interval '1 hour' where user_id = $1",
    [user.id],
  );
}

// Workers take turns, because a second code for one address would replace the first.
async function signInByApi(email) {
  const turn = new pg.Client(DATABASE_URL);
  await turn.connect();
  try {
    await turn.query("select pg_advisory_lock(1, hashtext($1))", [email]);
    await callApi(null, "POST", "/auth/email-code", { email });
    const code = await codeSentTo(email);
    const { account, token } = await callApi(null, "POST", "/auth/verify", { code, email });
    return { ...account, call: (...args) => callApi(token, ...args), token };
  } finally {
    await turn.end();
  }
}

async function callApi(token, method, path, body) {
  const response = await fetch(SERVER_URL + path, {
    body: JSON.stringify(body),
    headers: {
      "Content-Type": "application/json",
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    method,
  });
  if (!response.ok) throw new Error(`${method} ${path}: ${await response.text()}`);
  return response.status === 204 ? null : response.json();
}
