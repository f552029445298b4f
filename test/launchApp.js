import { EMPTY_PLAN } from "@leeward/rules/plan";
import { DAY_MS } from "@leeward/rules/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { registerRootComponent } from "expo";
import { getCalendars } from "expo-localization";
import { act, renderRouter } from "expo-router/testing-library";
import { ServicesContext } from "../context/ServicesContext";
import "../index";
import { DEVICE } from "../state/deviceStore";
import { launch } from "../state/session";
import { writeRecords } from "../storage/records";
import { FakeWebSocket } from "./FakeWebSocket";

jest.mock("expo", () => ({
  ...jest.requireActual("expo"),
  registerRootComponent: jest.fn(),
  reloadAppAsync: jest.fn(async () => {}),
}));
// Jest has no require.context, so renderRouter loads app/ in place of LeewardApp.
jest.mock("../LeewardApp", () => ({ LeewardApp: () => null }));
jest.mock("expo-constants", () => ({
  expoConfig: { extra: { contactEmail: "help@example.com", serverUrl: "https://api.example.com" } },
}));

// renderRouter installs Reanimated's mock. The real library is used instead, so that worklets run.
jest.mock("react-native-reanimated/mock", () => jest.requireActual("react-native-reanimated"));
jest.mock("react-native-worklets", () => require("react-native-worklets/lib/module/mock"));

// These packages throw on import, or return nothing, without their native modules.
jest.mock("expo-audio", () => ({}));
jest.mock("expo-crypto", () => require("node:crypto"));
jest.mock("expo-localization", () => ({
  getCalendars: jest.fn(),
  getLocales: () => [{ currencyCode: "USD", languageTag: "en-US", regionCode: "US" }],
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("expo-video", () => ({}));
jest.mock("react-native-passkeys", () => ({ isSupported: () => true }));
jest.mock("../notifications/scheduler", () => ({
  scheduler: require("../dev/localPush").localPush,
}));

const ACCOUNT_ID = "account-1";

const [[renderRoot]] = registerRootComponent.mock.calls;
const { services } = renderRoot().props;

/** Launches the routes in app/ with the production entry's services, offline and signed out. */
export async function launchAsGuest() {
  await AsyncStorage.clear();
  await launchApp();
}

/** Like launchAsGuest, for a subscriber who quit five days ago. */
export async function launchAsMember() {
  await AsyncStorage.clear();
  await writeRecords(DEVICE, { session: { accountId: ACCOUNT_ID } });
  await writeRecords(ACCOUNT_ID, {
    account: { email: "ada@example.com", id: ACCOUNT_ID },
    entitlement: { expiresAt: getInstantInDays(30), plan: "annual", status: "active" },
    plan: EMPTY_PLAN,
    profile: {
      costPerDay: 60,
      currency: "USD",
      dailyUnits: 20,
      displayName: null,
      products: ["cigarette"],
      quitAt: getInstantInDays(-5),
    },
  });
  await launchApp();
}

async function launchApp() {
  jest.clearAllMocks();
  getCalendars.mockReturnValue([{ timeZone: "Europe/Berlin" }]);
  FakeWebSocket.install();
  global.fetch = () => Promise.reject(new TypeError("Network request failed"));
  const storedToken = JSON.stringify({ accountId: ACCOUNT_ID, token: "token" });
  jest.spyOn(services.sessionToken, "read").mockResolvedValue(storedToken);
  await launch(services);
  renderRouter("./app", {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await act(() => jest.advanceTimersByTimeAsync(0));
}

function getInstantInDays(dayCount) {
  return new Date(Date.now() + dayCount * DAY_MS).toISOString();
}
