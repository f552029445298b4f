import * as SecureStore from "expo-secure-store";

const KEY = "leeward.session";
// Readable while a sync finishes behind the lock screen, and never copied to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const sessionToken = {
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
};
