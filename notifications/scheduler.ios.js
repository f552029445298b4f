import { SECOND_MS } from "@leeward/rules/time";
import { AppState, Settings } from "react-native";
import { Notifications } from "react-native-notifications";
import { REMINDER_KINDS, REMINDERS_PER_KIND } from "./kinds";

// The library reports "never asked" and "refused" alike, so the user defaults tell them apart.
const ANSWERED_KEY = "leeward.notificationsAnswered";
// Offline, Apple answers a request for a token with neither a token nor an error.
const TOKEN_WAIT_MS = 10 * SECOND_MS;

const slotsTaken = {};

export const scheduler = { cancel, getPermission, onOpen, register, requestPermission, schedule };

async function schedule(kind, time, { title, body, route }) {
  const slot = slotsTaken[kind] ?? 0;
  if (slot === REMINDERS_PER_KIND) throw new RangeError(`Too many ${kind} reminders`);
  slotsTaken[kind] = slot + 1;
  Notifications.postLocalNotification(
    { body, fireDate: new Date(time).toISOString(), route, title },
    idOf(kind, slot),
  );
}

async function cancel(kind) {
  slotsTaken[kind] = 0;
  for (let slot = 0; slot < REMINDERS_PER_KIND; slot += 1) {
    Notifications.cancelLocalNotification(idOf(kind, slot));
  }
}

// What is pending cannot be listed, so each kind owns a fixed run of ids. Zero is not a valid one.
function idOf(kind, slot) {
  return REMINDER_KINDS.indexOf(kind) * REMINDERS_PER_KIND + slot + 1;
}

async function getPermission() {
  const { alert, lockScreen, notificationCenter } = await Notifications.ios.checkPermissions();
  if (alert || lockScreen || notificationCenter) return "granted";
  return Settings.get(ANSWERED_KEY) ? "blocked" : "undetermined";
}

async function requestPermission() {
  if ((await getPermission()) === "granted") return "granted";

  // "Allow" has no event of its own, and offline no token follows it. The alert closing does.
  await askApple((settle) =>
    AppState.addEventListener("change", async () => {
      if ((await getPermission()) === "granted") settle();
    }),
  );
  Settings.set({ [ANSWERED_KEY]: true });
  return getPermission();
}

async function register() {
  if ((await getPermission()) !== "granted") return null;

  const token = await askApple((settle) => {
    const timer = setTimeout(settle, TOKEN_WAIT_MS);
    return { remove: () => clearTimeout(timer) };
  });
  return token ? { platform: "ios", token } : null;
}

/** The library asks for permission and a token in one call, and answers through events. */
async function askApple(subscribeToOtherEnding) {
  const events = Notifications.events();
  let subscriptions;
  const token = await new Promise((settle) => {
    subscriptions = [
      events.registerRemoteNotificationsRegistered(({ deviceToken }) => settle(deviceToken)),
      events.registerRemoteNotificationsRegistrationFailed(() => settle()),
      events.registerRemoteNotificationsRegistrationDenied(() => settle()),
      subscribeToOtherEnding(() => settle()),
    ];
    Notifications.ios.registerRemoteNotifications();
  });
  subscriptions.forEach((subscription) => subscription.remove());
  return token;
}

function onOpen(listener) {
  const events = Notifications.events();
  const subscriptions = [
    events.registerNotificationOpened((notification, finish) => {
      // The app delegate keeps every tap for the call below; reading it spends it.
      Notifications.getInitialNotification();
      listener(notification.payload.route);
      finish();
    }),
    events.registerNotificationReceivedForeground((_notification, finish) =>
      finish({ alert: false, badge: false, sound: false }),
    ),
  ];
  Notifications.getInitialNotification().then((notification) => {
    if (notification) listener(notification.payload.route);
  });
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
