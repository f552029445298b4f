import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomUUID } from "expo-crypto";
import { Platform } from "react-native";

const STORAGE_KEY = "dev.localPush";

const listeners = new Set();
let phone;

/**
 * A Push that shows nothing. Like a phone, it keeps its permission, token and pending reminders
 * across restarts. `notificationCentre`, below, stands for the person holding it.
 */
export const localPush = {
  cancel(kind) {
    return update(({ pending }) => ({ pending: pending.filter((item) => item.kind !== kind) }));
  },
  async getPermission() {
    return (await read()).permission;
  },
  onOpen(listener) {
    listeners.add(listener);
    read().then(async ({ launchRoute }) => {
      if (!launchRoute) return;
      listener(launchRoute);
      await update(() => ({ launchRoute: null }));
    });
    return () => listeners.delete(listener);
  },
  async register() {
    const { permission, token } = await read();
    if (permission !== "granted") return null;
    return { platform: Platform.OS === "android" ? "android" : "ios", token };
  },
  async requestPermission() {
    await update(({ permission }) => permission === "undetermined" && { permission: "granted" });
    return localPush.getPermission();
  },
  schedule(kind, time, notice) {
    return update(({ pending }) => ({ pending: [...pending, { kind, time, ...notice }] }));
  },
};

// For the debugger's console and for browser tests.
globalThis.notificationCentre = {
  async listPending() {
    return [...(await read()).pending].sort((first, second) => first.time - second.time);
  },
  setPermission(permission) {
    return update(() => ({ permission }));
  },
  tap({ route }) {
    listeners.forEach((listener) => listener(route));
  },
  tapToLaunch({ route }) {
    return update(() => ({ launchRoute: route }));
  },
};

function read() {
  phone ??= AsyncStorage.getItem(STORAGE_KEY).then(
    (stored) =>
      JSON.parse(stored) ?? { pending: [], permission: "undetermined", token: randomUUID() },
  );
  return phone;
}

async function update(change) {
  const state = await read();
  Object.assign(state, change(state));
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(state));
}
