import { createRecordStore } from "./recordStore";

export const DEVICE = "device";

/** What belongs to the phone rather than an account: preferences, and who is signed in. */
export const deviceStore = createRecordStore({
  isSound: (name, value) => name !== "session" || typeof value?.accountId === "string",
});
