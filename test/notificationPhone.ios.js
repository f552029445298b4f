/**
 * An iPhone as react-native-notifications' Objective-C presents it. The library's own JavaScript
 * runs on top. `launch()` starts the app afresh and gives its scheduler.
 */
export function createPhone() {
  const requests = new Map();
  const userDefaults = {};
  let keptTap = null;
  let app = null;

  const phone = {
    allows: true,
    authorised: null,
    launch,
    online: true,
    pending: () =>
      [...requests.values()].map(({ fireDate, ...rest }) => ({
        ...rest,
        time: Date.parse(fireDate),
      })),
    prompts: 0,
    tap({ route }) {
      keptTap = { route };
      app?.emit("notificationOpened", { notification: { identifier: "1", route } });
    },
    turnOffInSettings() {
      phone.authorised = false;
    },
  };

  const bridge = {
    cancelLocalNotification: (id) => requests.delete(String(id)),
    async checkPermissions() {
      const on = phone.authorised === true;
      return { alert: on, badge: on, lockScreen: on, notificationCenter: on, sound: on };
    },
    finishHandlingAction() {},
    async getInitialNotification() {
      const tap = keptTap;
      keptTap = null;
      return tap;
    },
    postLocalNotification: (details, id) => requests.set(String(id), details),
    requestPermissions() {
      if (phone.authorised === null) {
        phone.prompts += 1;
        app.changeState("inactive");
        phone.authorised = phone.allows;
        app.changeState("active");
      }
      if (!phone.authorised) app.emit("remoteNotificationsRegistrationDenied");
      else if (phone.online) app.emit("remoteNotificationsRegistered", { deviceToken: "a1b2" });
    },
  };

  function launch() {
    jest.resetModules();
    const native = require("react-native");
    const stateListeners = new Set();
    native.NativeModules.RNBridgeModule = bridge;
    native.NativeModules.RNEventEmitter = { addListener() {}, removeListeners() {} };
    native.NativeModules.SettingsManager = {
      getConstants: () => ({ settings: { ...userDefaults } }),
      setValues: (values) => Object.assign(userDefaults, values),
    };
    native.AppState.addEventListener = (_event, listener) => {
      stateListeners.add(listener);
      return { remove: () => stateListeners.delete(listener) };
    };
    app = {
      changeState: (state) => stateListeners.forEach((listener) => listener(state)),
      emit: (event, body) => native.DeviceEventEmitter.emit(event, body),
    };
    return require("../notifications/scheduler").scheduler;
  }

  return phone;
}
