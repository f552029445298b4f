import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { checkAndroidProject } from "./release/android.mjs";
import { checkBundles } from "./release/bundles.mjs";
import { exportBundles, generateNativeProjects } from "./release/expo.mjs";
import { checkIosProject } from "./release/ios.mjs";

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "leeward-release-"));
const projectDirectory = path.join(temporaryDirectory, "project");
const exportDirectory = path.join(temporaryDirectory, "export");

try {
  generateNativeProjects(projectDirectory);
  checkIosProject(projectDirectory);
  await checkAndroidProject(projectDirectory);
  console.log(
    "Native projects: permissions, backup rules, fonts and plugin output are as expected.",
  );

  exportBundles(exportDirectory);
  console.table(checkBundles(exportDirectory));
  console.log("Bundles: no development or test code.");
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
