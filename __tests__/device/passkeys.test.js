import { Platform } from "react-native";
import * as library from "react-native-passkeys";
import { passkeys } from "../../device/passkeys";

jest.mock("react-native-passkeys", () => ({
  create: jest.fn(),
  get: jest.fn(),
  isSupported: jest.fn(),
}));

// Rejections as ReactNativePasskeysModule.swift and ReactNativePasskeysModule.kt produce them.
// The iOS message is localized, so only its code identifies a cancellation.
const NATIVE_ERRORS = Platform.select({
  android: {
    cancelled: { code: "Passkey Get", message: "UserCancelled" },
    misconfigured: { code: "Passkey Get", message: "NotConfigured" },
  },
  ios: {
    cancelled: { code: "ERR_USER_CANCELLED", message: "Der Vorgang wurde abgebrochen." },
    misconfigured: { code: "ERR_NOT_CONFIGURED", message: "Die App gehört nicht zur Domain." },
  },
});
const OPTIONS = { challenge: "Y2hhbGxlbmdl" };

function createNativeError({ code, message }) {
  return Object.assign(new Error(message), { code });
}

describe.each(["create", "get"])("%s", (method) => {
  test("passes the options to the library and resolves to its credential", async () => {
    const credential = { id: "Y3JlZGVudGlhbA", type: "public-key" };
    library[method].mockResolvedValue(credential);
    expect(await passkeys[method](OPTIONS)).toBe(credential);
    expect(library[method]).toHaveBeenLastCalledWith(OPTIONS);
  });

  test("resolves to null when the user cancels the prompt", async () => {
    library[method].mockRejectedValue(createNativeError(NATIVE_ERRORS.cancelled));
    expect(await passkeys[method](OPTIONS)).toBeNull();
  });

  test("rejects with any other error", async () => {
    const error = createNativeError(NATIVE_ERRORS.misconfigured);
    library[method].mockRejectedValue(error);
    await expect(passkeys[method](OPTIONS)).rejects.toBe(error);
  });
});

test("isSupported is false where the library reports no support", () => {
  library.isSupported.mockReturnValue(false);
  expect(passkeys.isSupported()).toBe(false);
});
