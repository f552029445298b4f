import { EARLIEST_DAY } from "@leeward/rules/limits";
import { EMPTY_PLAN } from "@leeward/rules/plan";
import { COLLECTIONS } from "./collections";
import { createRecordStore } from "./recordStore";
import { WRITES } from "./writes";

/** Owns the test answers until someone signs in. */
export const GUEST = "guest";

const NOTHING_SYNCED = {
  account: null,
  entitlement: null,
  plan: EMPTY_PLAN,
  profile: null,
  ...Object.fromEntries(Object.keys(COLLECTIONS).map((name) => [name, []])),
};

const CHECKS = {
  account: ({ id }) => typeof id === "string",
  entitlement: ({ status }) => typeof status === "string",
  outbox: (items) => Array.isArray(items) && items.every((item) => item?.kind in WRITES),
  plan: ({ checklist, ifThen, reasons }) => Boolean(checklist && ifThen) && Array.isArray(reasons),
  profile: ({ products, quitAt }) =>
    Array.isArray(products) && (quitAt === null || isRecentInstant(quitAt)),
  setAside: Array.isArray,
};

/** All that this phone holds for the person signed in. */
export const accountStore = createRecordStore({ isSound, repair });

export function currentAccountId() {
  return accountStore.getState().owner;
}

/** The data as the server last confirmed it. */
export function confirmedData(records) {
  return Object.fromEntries(
    Object.entries(NOTHING_SYNCED).map(([name, nothing]) => [name, records[name] ?? nothing]),
  );
}

function isSound(name, value) {
  if (value === undefined) return false;
  if (name in COLLECTIONS) {
    const { order } = COLLECTIONS[name];
    return Array.isArray(value) && value.every((row) => typeof row?.[order] === "string");
  }
  return CHECKS[name]?.(value) ?? true;
}

function isRecentInstant(value) {
  return typeof value === "string" && Date.parse(value) >= Date.parse(EARLIEST_DAY);
}

// The server can give synced data again. Anything else was only here, so the user is told.
function repair(damaged, { setAside }) {
  return {
    ...(damaged.some((name) => name in NOTHING_SYNCED) && { cursor: null }),
    ...(damaged.some((name) => !(name in NOTHING_SYNCED) && name !== "cursor") && {
      setAside: [...(setAside ?? []), { kind: "unreadable" }],
    }),
  };
}
