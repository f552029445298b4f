import { localDayOf } from "@leeward/rules/days";
import { randomUUID } from "expo-crypto";
import { commit } from "./outbox";

/** Adds to the ritual of the day on which it is saved, however much later it is sent. */
export function saveRitualPart(part) {
  return commit("saveRitual", { ...part, date: localDayOf(Date.now()), id: randomUUID() });
}
