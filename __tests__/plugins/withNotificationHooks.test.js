import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";
import withNotificationHooks from "../../plugins/withNotificationHooks";
import withPrivateRecordings from "../../plugins/withPrivateRecordings";

let folder;

// The Xcode project that `expo prebuild` starts from.
beforeAll(() => {
  folder = fs.mkdtempSync(path.join(os.tmpdir(), "leeward-template-"));
  execFileSync("tar", ["-xzf", require.resolve("expo/template.tgz"), "-C", folder, "package/ios"]);
});

afterAll(() => fs.rmSync(folder, { recursive: true }));

function read(name) {
  return fs.readFileSync(path.join(folder, "package/ios/HelloWorld", name), "utf8");
}

async function runMod(name, modResults) {
  const config = withNotificationHooks(withPrivateRecordings({ name: "Leeward" }));
  const modRequest = {
    platformProjectRoot: path.join(folder, "package/ios"),
    projectName: "HelloWorld",
  };
  return (await config.mods.ios[name]({ ...config, modRequest, modResults })).modResults;
}

async function editAppDelegate(contents = read("AppDelegate.swift")) {
  return (await runMod("appDelegate", { contents, language: "swift" })).contents;
}

function inOrder(...patterns) {
  return new RegExp(patterns.join(".+"), "s");
}

test("monitoring starts before launch ends, beside the recordings plugin's work", async () => {
  expect(await editAppDelegate()).toMatch(
    inOrder(
      "didFinishLaunchingWithOptions launchOptions",
      "isExcludedFromBackup",
      "RNNotifications.startMonitorNotifications",
      "RNNotifications.addNativeDelegate",
      "return super.application\\(application, didFinishLaunchingWithOptions",
    ),
  );
});

test("the app delegate passes on the token, its error and the launching tap", async () => {
  expect(await editAppDelegate()).toMatch(
    inOrder(
      "\nimport UserNotifications\n",
      "@main\nclass AppDelegate",
      "RNNotifications.didRegisterForRemoteNotifications",
      "RNNotifications.didFailToRegisterForRemoteNotificationsWithError",
      "\n}\n",
      "\nextension AppDelegate: UNUserNotificationCenterDelegate",
      "initialNotification =",
      "\nclass ReactNativeDelegate",
    ),
  );
});

test("a second prebuild adds nothing to the app delegate or the bridging header", async () => {
  const once = await editAppDelegate();
  expect(await editAppDelegate(once)).toBe(once);

  await runMod("dangerous");
  await runMod("dangerous");
  expect(read("HelloWorld-Bridging-Header.h").match(/^#import .+/gm)).toEqual([
    '#import "RNNotifications.h"',
    '#import "RNNotificationsStore.h"',
  ]);
});

test("the app is entitled to a push token", async () => {
  expect(await runMod("entitlements", {})).toEqual({ "aps-environment": "development" });
});
