import { execFileSync } from "node:child_process";

import { AndroidConfig } from "expo/config-plugins";

import withPrivateRecordings from "../../plugins/withPrivateRecordings";

// The AppDelegate that `expo prebuild` starts from.
const TEMPLATE = execFileSync(
  "tar",
  ["-xzOf", require.resolve("expo/template.tgz"), "package/ios/HelloWorld/AppDelegate.swift"],
  { encoding: "utf8" },
);

async function editAppDelegate(contents) {
  const config = withPrivateRecordings({ name: "Leeward" });
  const { modResults } = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { contents, language: "swift" },
  });
  return modResults.contents;
}

test("iOS marks the recordings folder at launch, before the app can write to it", async () => {
  const steps = [
    "didFinishLaunchingWithOptions",
    "\\.documentDirectory",
    'appendingPathComponent\\("recordings"',
    "createDirectory",
    "isExcludedFromBackup = true",
    "setResourceValues",
    "startReactNative",
  ];
  expect(await editAppDelegate(TEMPLATE)).toMatch(new RegExp(steps.join(".+"), "s"));
});

test("a second prebuild changes nothing", async () => {
  const once = await editAppDelegate(TEMPLATE);
  expect(await editAppDelegate(once)).toBe(once);
});

test("an AppDelegate that cannot be edited stops the build", async () => {
  await expect(editAppDelegate("class AppDelegate {}")).rejects.toThrow("Failed to match");
});

test("Android's manifest forbids backups", () => {
  const config = withPrivateRecordings({ android: { allowBackup: true, package: "app.leeward" } });
  const application = { $: { "android:name": ".MainApplication" } };
  AndroidConfig.AllowBackup.setAllowBackup(config, { manifest: { application: [application] } });

  expect(application.$["android:allowBackup"]).toBe("false");
  expect(config.android.package).toBe("app.leeward");
});
