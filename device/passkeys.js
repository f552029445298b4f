import { create, get, isSupported } from "react-native-passkeys";

/** `create` and `get` give a WebAuthn response, or null if the user closes the prompt. */
export const passkeys = {
  create: (options) => create(options).catch(nullIfCancelled),
  get: (options) => get(options).catch(nullIfCancelled),
  isSupported: () => isSupported(),
};

// iOS says so in the code, Android in the message, and WebAuthn itself in the name.
function nullIfCancelled(error) {
  if (/user_?cancelled|NotAllowedError/i.test(`${error.code} ${error.message} ${error.name}`)) {
    return null;
  }
  throw error;
}
