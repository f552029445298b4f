import * as Notifications from "expo-notifications";
import { t } from "../locales";

const CHANNEL_ID = "reminders";

export const scheduler = { cancel, getPermission, onOpen, register, requestPermission, schedule };

async function schedule(kind, time, { title, body, route }) {
  await createChannel();
  await Notifications.scheduleNotificationAsync({
    content: { body, data: { route }, title },
    identifier: `${kind}:${time}`,
    trigger: {
      channelId: CHANNEL_ID,
      date: time,
      type: Notifications.SchedulableTriggerInputTypes.DATE,
    },
  });
}

async function cancel(kind) {
  const pending = await Notifications.getAllScheduledNotificationsAsync();
  await Promise.all(
    pending
      .filter(({ identifier }) => identifier.startsWith(`${kind}:`))
      .map(({ identifier }) => Notifications.cancelScheduledNotificationAsync(identifier)),
  );
}

function createChannel() {
  return Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    importance: Notifications.AndroidImportance.DEFAULT,
    name: t("reminders.channel"),
  });
}

async function getPermission() {
  return readPermission(await Notifications.getPermissionsAsync());
}

async function requestPermission() {
  // Android 13 shows its prompt only once the app has a channel.
  await createChannel();
  return readPermission(await Notifications.requestPermissionsAsync());
}

// `status` is "denied" before the first prompt too, and `granted` ignores the app's main switch.
function readPermission({ canAskAgain, granted, status }) {
  if (status === "granted") return "granted";
  return canAskAgain && !granted ? "undetermined" : "blocked";
}

async function register() {
  if ((await getPermission()) !== "granted") return null;
  try {
    const { data } = await Notifications.getDevicePushTokenAsync();
    return { platform: "android", token: data };
  } catch {
    // There is no token offline, without Google Play, or in a build with no Firebase project.
    return null;
  }
}

function onOpen(listener) {
  function open(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data?.route);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(open);
  const launchingTap = Notifications.getLastNotificationResponse();
  if (launchingTap) open(launchingTap);
  return () => subscription.remove();
}
