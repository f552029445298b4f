import { passkeys } from "../../device/passkeys";
import { localPush } from "../localPush";
import { browserLock } from "./lock";
import { browserRecordings } from "./recordings";
import { browserSharing } from "./sharing";

const TOKEN_KEY = "leeward-dev:token";

// React Native provides these two globals, and Safari does not.
globalThis.requestIdleCallback ??= (callback) => setTimeout(callback);
globalThis.cancelIdleCallback ??= (callbackId) => clearTimeout(callbackId);

export const browserServices = {
  lock: browserLock,
  openSystemSettings: async () =>
    window.alert("In a browser, permissions are in the site settings beside the address."),
  passkeys,
  push: localPush,
  recordings: browserRecordings,
  sessionToken: {
    clear: async () => localStorage.removeItem(TOKEN_KEY),
    read: async () => localStorage.getItem(TOKEN_KEY),
    write: async (text) => localStorage.setItem(TOKEN_KEY, text),
  },
  sharing: browserSharing,
};
