/**
 * A phone on Android 13 or later, as expo-notifications' Kotlin presents it.
 * `launch()` starts the app afresh and gives its scheduler.
 */
export function createPhone() {
  const channels = new Set();
  const listeners = new Set();
  const requests = new Map();
  let enabled = false;
  let granted = false;
  let lastResponse = null;

  const phone = {
    allows: true,
    launch,
    online: true,
    pending: () =>
      [...requests.values()]
        .filter(({ trigger }) => trigger.type === "date" && channels.has(trigger.channelId))
        .map(({ content: { data, ...text }, trigger }) => ({
          ...text,
          ...data,
          time: trigger.date,
        })),
    prompts: 0,
    tap({ route }) {
      lastResponse = { notification: { request: { content: { data: { route } } } } };
      listeners.forEach((listener) => listener(lastResponse));
    },
    turnOffInSettings() {
      enabled = false;
    },
  };

  async function getPermissionsAsync() {
    const canAskAgain = granted || phone.prompts < 2;
    return { canAskAgain, granted, status: granted && enabled ? "granted" : "denied" };
  }

  const library = {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    addNotificationResponseReceivedListener(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    cancelScheduledNotificationAsync: async (identifier) => requests.delete(identifier),
    clearLastNotificationResponse() {
      lastResponse = null;
    },
    getAllScheduledNotificationsAsync: async () => [...requests.values()],
    async getDevicePushTokenAsync() {
      if (!phone.online) throw new Error("Fetching the token failed");
      return { data: "a1b2", type: "android" };
    },
    getLastNotificationResponse: () => lastResponse,
    getPermissionsAsync,
    async requestPermissionsAsync() {
      if (channels.size > 0 && !granted && phone.prompts < 2) {
        phone.prompts += 1;
        enabled = granted = phone.allows;
      }
      return getPermissionsAsync();
    },
    scheduleNotificationAsync: async (request) => requests.set(request.identifier, request),
    setNotificationChannelAsync: async (id) => channels.add(id),
  };

  function launch() {
    jest.resetModules();
    jest.doMock("expo-notifications", () => library);
    listeners.clear();
    return require("../notifications/scheduler").scheduler;
  }

  return phone;
}
