import { createStore } from "zustand";
import { eraseRecords, readRecords, StorageError, writeRecords } from "../storage/records";

/**
 * One owner's stored records, mirrored in memory. Changes take turns, and each is on disk before
 * it shows. `repair(damagedNames, records)` gives what else to write when damage is found.
 */
export function createRecordStore({ isSound, repair = () => ({}) }) {
  const store = createStore(() => ({ owner: null, records: {} }));
  let lastTurn = Promise.resolve();

  function inTurn(task) {
    const turn = lastTurn.then(task);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  function open(owner) {
    return inTurn(async () => {
      const { damaged, records } = await readRecords(owner, isSound);
      const repairs = {
        ...repair(damaged, records),
        ...Object.fromEntries(damaged.map((name) => [name, null])),
      };
      await writeRecords(owner, repairs);
      store.setState({ owner, records: { ...records, ...repairs } });
    });
  }

  /** `change(records)` gives the records to replace. It never lands under a later owner. */
  function save(change, owner = store.getState().owner) {
    return inTurn(async () => {
      const current = store.getState();
      if (current.owner !== owner) throw new StorageError("The owner has changed");
      const changed = change(current.records);
      await writeRecords(owner, changed);
      store.setState({ records: { ...current.records, ...changed } });
    });
  }

  return { ...store, erase: (owner) => inTurn(() => eraseRecords(owner)), open, save };
}
