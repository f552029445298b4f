import configPlugins from "expo/config-plugins.js";
import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { listAndroidLibraryDirectories } from "./expo.mjs";
import { checkEmbeddedFonts } from "./fonts.mjs";

const { AndroidConfig, XML } = configPlugins;

// docs/phone-builds.md gives the reason for each.
const EXPECTED_PERMISSIONS = [
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "POST_NOTIFICATIONS",
  "RECEIVE_BOOT_COMPLETED",
  "RECORD_AUDIO",
  "USE_BIOMETRIC",
  "USE_FINGERPRINT",
  "VIBRATE",
  "WRITE_EXTERNAL_STORAGE",
].map((name) => `android.permission.${name}`);

export async function checkAndroidProject(projectDirectory) {
  const appDirectory = path.join(projectDirectory, "android/app");
  const moduleDirectories = [appDirectory, ...listAndroidLibraryDirectories()];
  const documents = await readXmlFiles(moduleDirectories, "AndroidManifest.xml");
  const manifests = documents.map(({ manifest }) => manifest);

  checkPermissions(manifests);
  await checkBackupRules(manifests[0].application[0].$, moduleDirectories);
  checkEmbeddedFonts(readdirSync(path.join(appDirectory, "src/main/assets/fonts")));
  await checkMainActivity(projectDirectory);
  checkStorageSize(projectDirectory);
}

function checkStorageSize(projectDirectory) {
  const properties = readFileSync(path.join(projectDirectory, "android/gradle.properties"), "utf8");
  assert.match(properties, /^AsyncStorage_db_size_in_MB=\d+$/m);
}

async function checkMainActivity(projectDirectory) {
  const { contents } = await AndroidConfig.Paths.getMainActivityAsync(projectDirectory);
  const snippet = "setRecentsScreenshotEnabled(false)";
  assert.ok(contents.includes(snippet), `MainActivity.kt does not contain "${snippet}"`);
}

// Follows Gradle's manifest merger: the union of all manifests, minus entries marked for removal.
function checkPermissions(manifests) {
  const entries = manifests.flatMap((manifest) => manifest["uses-permission"] ?? []);
  const permissions = new Set(entries.map(({ $: attributes }) => attributes["android:name"]));
  for (const { $: attributes } of entries) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_PERMISSIONS);
}

async function checkBackupRules(attributes, moduleDirectories) {
  assert.equal(attributes["android:allowBackup"], "false", 'android:allowBackup must be "false"');

  // From Android 12, device-to-device transfer ignores allowBackup and follows these rules.
  const resource = attributes["android:dataExtractionRules"];
  assert.ok(resource, "android:dataExtractionRules is not set");
  const [document] = await readXmlFiles(moduleDirectories, `${resource.replace("@", "res/")}.xml`);
  for (const section of ["cloud-backup", "device-transfer"]) {
    const [{ include = [] }] = document["data-extraction-rules"][section];
    const domains = include.map((rule) => rule.$.domain);
    assert.deepEqual(
      domains,
      ["sharedpref"],
      `<${section}> in ${resource} must include only the "sharedpref" domain, got [${domains}]`,
    );
  }
}

/** Parses src/main/`relativePath` in each of `moduleDirectories` that has it. */
function readXmlFiles(moduleDirectories, relativePath) {
  const files = moduleDirectories
    .map((directory) => path.join(directory, "src/main", relativePath))
    .filter(existsSync);
  return Promise.all(files.map((file) => XML.readXMLAsync({ path: file })));
}
