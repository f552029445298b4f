import { randomUUID } from "expo-crypto";
import { useStore } from "zustand";
import { useShallow } from "zustand/shallow";
import { accountStore } from "./accountStore";
import { sync } from "./sync";

/** Stores one change of a kind in WRITES. Once it resolves, the change shows and will be sent. */
export function commit(kind, payload) {
  return commitAll([[kind, payload]]);
}

/** Stores several `[kind, payload]` changes, all or none. */
export async function commitAll(changes) {
  const items = changes.map(([kind, payload]) => ({ id: randomUUID(), kind, payload }));
  await accountStore.save(({ outbox }) => ({ outbox: [...(outbox ?? []), ...items] }));
  sync();
}

export function useUnsentCount() {
  return useStore(accountStore, ({ records }) => records.outbox?.length ?? 0);
}

/** Changes that the server refused or that could not be read, until the user has seen them. */
export function useSetAside() {
  return useStore(
    accountStore,
    useShallow(({ records }) => (records.setAside ?? []).filter(({ seen }) => !seen)),
  );
}

export function acknowledgeSetAside() {
  return accountStore.save(({ setAside }) => ({
    setAside: setAside.map((item) => ({ ...item, seen: true })),
  }));
}
