import { useStore } from "zustand";
import { shallow } from "zustand/shallow";
import { accountStore, confirmedData } from "./accountStore";
import { WRITES } from "./writes";

let last = {};

/** One part of the account's data, such as "profile" or "slips", with unsent changes applied. */
export function useSynced(name) {
  return useStore(accountStore, ({ records }) => syncedData(records)[name]);
}

export function readSynced(name) {
  return syncedData(accountStore.getState().records)[name];
}

function syncedData(records) {
  if (records !== last.records) {
    const sources = { ...confirmedData(records), outbox: records.outbox };
    const data = shallow(sources, last.sources) ? last.data : applyOutbox(sources);
    last = { data, records, sources };
  }
  return last.data;
}

function applyOutbox({ outbox, ...confirmed }) {
  return (outbox ?? []).reduce(
    (data, { kind, payload }) => ({ ...data, ...WRITES[kind].apply(data, payload) }),
    confirmed,
  );
}
