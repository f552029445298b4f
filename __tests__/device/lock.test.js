import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { lock } from "../../device/lock";

// The mocked results follow LocalAuthenticationModule.swift and LocalAuthenticationModule.kt.
jest.mock("expo-local-authentication", () => ({
  ...jest.requireActual("expo-local-authentication"),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));

test.each([
  { expected: false, level: 0, protection: "no passcode" },
  { expected: true, level: 1, protection: "only a passcode" },
  { expected: true, level: 2, protection: "weak biometrics" },
  { expected: true, level: 3, protection: "strong biometrics" },
])("isAvailable is $expected on a device with $protection", async ({ expected, level }) => {
  getEnrolledLevelAsync.mockResolvedValue(level);
  expect(await lock.isAvailable()).toBe(expected);
});

test("authenticate resolves to true on success", async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  expect(await lock.authenticate("Unlock Leeward")).toBe(true);
});

test.each(["authentication_failed", "lockout", "system_cancel", "user_cancel"])(
  "authenticate resolves to false on %s",
  async (error) => {
    authenticateAsync.mockResolvedValue({ error, success: false });
    expect(await lock.authenticate("Unlock Leeward")).toBe(false);
  },
);

test("authenticate shows the prompt message and allows the passcode fallback", async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await lock.authenticate("Unlock Leeward");
  const [options] = authenticateAsync.mock.lastCall;
  expect(options.promptMessage).toBe("Unlock Leeward");
  expect(options.disableDeviceFallback).toBeFalsy();
});
