const fs = require("node:fs/promises");
const path = require("node:path");
const {
  CodeGenerator,
  withAppDelegate,
  withDangerousMod,
  withEntitlementsPlist,
} = require("expo/config-plugins");

// The pod defines no module, so Swift reaches it through the bridging header.
const HEADER_IMPORTS = `#import "RNNotifications.h"
#import "RNNotificationsStore.h"
`;

const START_MONITORING = `    RNNotifications.startMonitorNotifications()
    RNNotifications.addNativeDelegate(self)`;

const TOKEN_CALLBACKS = `  public override func application(
    _ application: UIApplication,
    didRegisterForRemoteNotificationsWithDeviceToken deviceToken: Data
  ) {
    RNNotifications.didRegisterForRemoteNotifications(withDeviceToken: deviceToken)
    super.application(application, didRegisterForRemoteNotificationsWithDeviceToken: deviceToken)
  }

  public override func application(
    _ application: UIApplication,
    didFailToRegisterForRemoteNotificationsWithError error: Error
  ) {
    RNNotifications.didFailToRegisterForRemoteNotificationsWithError(error)
    super.application(application, didFailToRegisterForRemoteNotificationsWithError: error)
  }
`;

// A tap that launches the app arrives before JavaScript listens, and the library keeps it for
// getInitialNotification() only if it came from a server. This keeps a reminder's tap too.
const KEEP_LAUNCHING_TAP = `extension AppDelegate: UNUserNotificationCenterDelegate {
  func userNotificationCenter(
    _ center: UNUserNotificationCenter,
    didReceive response: UNNotificationResponse,
    withCompletionHandler completionHandler: @escaping () -> Void
  ) {
    RNNotificationsStore.sharedInstance().initialNotification =
      response.notification.request.content.userInfo
    completionHandler()
  }
}
`;

const INSERTIONS = [
  { anchor: /^import React$/, newSrc: "import UserNotifications", offset: 1, tag: "import" },
  { anchor: /^class AppDelegate\b/, newSrc: TOKEN_CALLBACKS, offset: 1, tag: "token" },
  {
    anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
    newSrc: START_MONITORING,
    offset: 0,
    tag: "monitor",
  },
  { anchor: /^class ReactNativeDelegate\b/, newSrc: KEEP_LAUNCHING_TAP, offset: 0, tag: "tap" },
];

/** The iOS set-up that react-native-notifications asks for and has no config plugin to do. */
module.exports = function withNotificationHooks(config) {
  return withPushEntitlement(withHeaderImports(withDelegateHooks(config)));
};

function withDelegateHooks(config) {
  return withAppDelegate(config, (mod) => {
    for (const { tag, ...insertion } of INSERTIONS) {
      mod.modResults.contents = CodeGenerator.mergeContents({
        ...insertion,
        comment: "//",
        src: mod.modResults.contents,
        tag: `leeward-notifications-${tag}`,
      }).contents;
    }
    return mod;
  });
}

function withHeaderImports(config) {
  return withDangerousMod(config, [
    "ios",
    async (mod) => {
      const { platformProjectRoot, projectName } = mod.modRequest;
      const header = path.join(
        platformProjectRoot,
        projectName,
        `${projectName}-Bridging-Header.h`,
      );
      const contents = await fs.readFile(header, "utf8");
      if (!contents.includes(HEADER_IMPORTS)) await fs.appendFile(header, HEADER_IMPORTS);
      return mod;
    },
  ]);
}

// Xcode changes this to "production" when it archives for the store.
function withPushEntitlement(config) {
  return withEntitlementsPlist(config, (mod) => {
    mod.modResults["aps-environment"] ??= "development";
    return mod;
  });
}
