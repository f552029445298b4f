import { DAY_MS } from "@leeward/rules/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { router } from "expo-router";
import { act, fireEvent, renderRouter, screen } from "expo-router/testing-library";
import CrisisScreen from "../app/(member)/crisis";
import SlipsScreen from "../app/(member)/slips";
import { PageStack } from "../components/shell/PageStack";
import { ServicesContext } from "../context/ServicesContext";
import { accountStore } from "../state/accountStore";
import { DEVICE, deviceStore } from "../state/deviceStore";

// The network never responds, so a screen that awaits it fails its test.
jest.mock("../state/sync", () => ({ sync: () => new Promise(() => {}) }));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-haptics", () => ({ impactAsync: jest.fn(async () => {}) }));
// renderRouter installs Reanimated's own mock, which omits two of these hooks and is slow to load.
jest.mock("react-native-reanimated", () => require("react-native-reanimated/mock"));
jest.mock("react-native-reanimated/mock", () => ({
  __esModule: true,
  default: { View: require("react-native").View },
  useAnimatedStyle() {},
  useDerivedValue() {},
  useFrameCallback() {},
  useReducedMotion: () => false,
  useSharedValue() {},
}));
jest.mock("../components/messages/MessagePlayer", () => ({ MessagePlayer: jest.fn(() => null) }));

export const NOW = new Date(2027, 2, 10, 12).getTime();

const ROUTES = {
  "(member)/_layout": PageStack,
  "(member)/crisis": CrisisScreen,
  "(member)/crisis-coach": () => null,
  "(member)/messages": () => null,
  "(member)/slips": SlipsScreen,
  _layout: PageStack,
  helplines: () => null,
  index: () => null,
};

/**
 * Renders `path` in the real router and stores, for a member who quit five days before NOW.
 * `records` overrides the account's stored records, and `fileUri` is where a recording is found.
 * The screen is pushed over Home unless `isDeepLink` is true.
 */
export async function renderScreen(
  path,
  { fileUri = null, isDeepLink, products = ["cigarette"], records } = {},
) {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
  await AsyncStorage.clear();
  await deviceStore.open(DEVICE);
  await accountStore.open("account-1");
  const quitAt = new Date(NOW - 5 * DAY_MS).toISOString();
  const profile = { costPerDay: 60, currency: "USD", dailyUnits: 20, products, quitAt };
  await accountStore.save(() => ({ profile, ...records }));

  const services = { recordings: { locate: async () => fileUri } };
  renderRouter(ROUTES, {
    initialUrl: isDeepLink ? path : "/",
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(async () => {
    if (!isDeepLink) router.navigate(path);
  });
}

export function pressControl(name, role = "button") {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export function typeNote(text) {
  fireEvent.changeText(screen.getByLabelText("Note (optional)"), text);
}

/** Advances the fake timers by `seconds`, rendering after each second. */
export async function advanceSeconds(seconds) {
  for (let second = 0; second < seconds; second += 1) {
    await act(async () => jest.advanceTimersByTime(1000));
  }
}

export function failNextStorageWrite() {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("ENOSPC"));
}
