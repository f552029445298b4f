import { useStore } from "zustand";
import { accountStore } from "./accountStore";

/** Declares a value that one account keeps on this phone alone. Its name is stored, so it stays. */
export function defineLocal(name, initial) {
  return { initial, name: `local.${name}` };
}

export function useLocal(local) {
  return useStore(accountStore, ({ records }) => valueIn(records, local));
}

export function readLocal(local) {
  return valueIn(accountStore.getState().records, local);
}

/** `next` is the new value or a function of the present one. Resolves once it is on disk. */
export function saveLocal(local, next, accountId) {
  return accountStore.save(
    (records) => ({
      [local.name]: typeof next === "function" ? next(valueIn(records, local)) : next,
    }),
    accountId,
  );
}

function valueIn(records, { initial, name }) {
  return records[name] ?? initial;
}
