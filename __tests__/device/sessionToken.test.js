import AsyncStorage from "@react-native-async-storage/async-storage";

// Only the native module is mocked, so expo-secure-store's own key and value validation runs.
// jest-expo creates a new mock on each requireNativeModule call, so the spy shares this instance.
const expoModulesCore = require("expo-modules-core");
const nativeStore = expoModulesCore.requireNativeModule("ExpoSecureStore");
jest.spyOn(expoModulesCore, "requireNativeModule").mockReturnValueOnce(nativeStore);
const { sessionToken } = require("../../device/sessionToken");

beforeEach(() => {
  const values = new Map();
  nativeStore.deleteValueWithKeyAsync.mockImplementation(async (key) => values.delete(key));
  nativeStore.getValueWithKeyAsync.mockImplementation(async (key) => values.get(key) ?? null);
  nativeStore.setValueWithKeyAsync.mockImplementation(async (value, key) => values.set(key, value));
});

test("read returns null before the first write", async () => {
  expect(await sessionToken.read()).toBeNull();
});

test("read returns the last written token", async () => {
  await sessionToken.write("first");
  await sessionToken.write("second");

  expect(await sessionToken.read()).toBe("second");
});

test("clear deletes the token", async () => {
  await sessionToken.write("token");
  await sessionToken.clear();

  expect(await sessionToken.read()).toBeNull();
});

test("the keychain item cannot migrate to another device", async () => {
  await sessionToken.write("token");

  const [, , options] = nativeStore.setValueWithKeyAsync.mock.lastCall;
  expect(options).toHaveProperty(
    "keychainAccessible",
    nativeStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  );
});

test("the token is not written to AsyncStorage", async () => {
  await sessionToken.write("token");

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a failed read rejects instead of returning null", async () => {
  nativeStore.getValueWithKeyAsync.mockRejectedValue(new Error("Keystore unavailable"));

  await expect(sessionToken.read()).rejects.toThrow("Keystore unavailable");
});

test("a failed write rejects", async () => {
  nativeStore.setValueWithKeyAsync.mockRejectedValue(new Error("Keystore unavailable"));

  await expect(sessionToken.write("token")).rejects.toThrow("Keystore unavailable");
});
