import plist from "@expo/plist";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";
import { BUILD_ENV } from "./expo.mjs";
import { checkEmbeddedFonts } from "./fonts.mjs";

const EXPECTED_USAGE_KEYS = [
  "NSCameraUsageDescription",
  "NSFaceIDUsageDescription",
  "NSMicrophoneUsageDescription",
];

// What plugins/withNotificationHooks.js and plugins/withPrivateRecordings.js insert.
const EXPECTED_PLUGIN_OUTPUT = {
  "AppDelegate.swift": [
    "RNNotifications.didRegisterForRemoteNotifications(",
    "RNNotifications.startMonitorNotifications()",
    "extension AppDelegate: UNUserNotificationCenterDelegate",
    "isExcludedFromBackup = true",
  ],
  "Leeward-Bridging-Header.h": ['#import "RNNotifications.h"'],
};

export function checkIosProject(projectDirectory) {
  function readAppFile(fileName) {
    return readFileSync(path.join(projectDirectory, "ios/Leeward", fileName), "utf8");
  }

  checkInfoPlist(plist.default.parse(readAppFile("Info.plist")));
  checkEntitlements(plist.default.parse(readAppFile("Leeward.entitlements")));
  for (const [fileName, snippets] of Object.entries(EXPECTED_PLUGIN_OUTPUT)) {
    const source = readAppFile(fileName);
    for (const snippet of snippets) {
      assert.ok(source.includes(snippet), `${fileName} does not contain "${snippet}"`);
    }
  }
}

function checkInfoPlist(infoPlist) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith("UsageDescription"));
  assert.deepEqual(usageKeys.sort(), EXPECTED_USAGE_KEYS);
  // A library's default text starts with "Allow $(PRODUCT_NAME)" and gives no reason.
  for (const key of usageKeys) assert.match(infoPlist[key], /^Leeward uses /);

  assert.deepEqual(infoPlist.UIBackgroundModes ?? [], [], "UIBackgroundModes must be empty");
  checkEmbeddedFonts(infoPlist.UIAppFonts);
}

function checkEntitlements(entitlements) {
  assert.deepEqual(
    { ...entitlements },
    {
      "aps-environment": "development",
      "com.apple.developer.associated-domains": [`webcredentials:${BUILD_ENV.PASSKEY_DOMAIN}`],
    },
  );
}
