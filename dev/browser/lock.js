// Set to "none" to try a phone that has no passcode.
const PASSCODE_KEY = "leeward-dev:passcode";

/** The browser's own question stands in for the phone's prompt. */
export const browserLock = {
  authenticate: async (reason) => window.confirm(`${reason}\n\nOK stands for the right passcode.`),
  isAvailable: async () => localStorage.getItem(PASSCODE_KEY) !== "none",
};
