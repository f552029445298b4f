import { execFileSync } from "node:child_process";
import { cpSync, symlinkSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, "../..");

export const BUILD_ENV = {
  CONTACT_EMAIL: "help@example.com",
  PASSKEY_DOMAIN: "api.example.com",
  SERVER_URL: "https://api.example.com",
};

const PREBUILD_INPUTS = ["app.config.js", "assets", "constants", "package.json", "plugins"];

export function exportBundles(outputDirectory) {
  const platforms = ["--platform", "android", "--platform", "ios"];
  const args = ["export", ...platforms, "--source-maps", "--output-dir", outputDirectory];
  // By default Metro uses one worker on two cores.
  args.push("--max-workers", String(availableParallelism()));
  // The hermes-compiler package has no binary for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") args.push("--no-bytecode");
  runCli("expo", args);
}

/** Runs in a copy at `projectDirectory`, because `expo prebuild` rewrites package.json. */
export function generateNativeProjects(projectDirectory) {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, "node_modules"),
    path.join(projectDirectory, "node_modules"),
  );
  runCli("expo", ["prebuild", projectDirectory, "--no-install"]);
}

/** The `android` directory of every library that autolinking adds to the Android build. */
export function listAndroidLibraryDirectories() {
  const options = ["--platform", "android", "--json"];
  const { modules } = JSON.parse(runCli("expo-modules-autolinking", ["resolve", ...options]));
  const { dependencies } = JSON.parse(
    runCli("expo-modules-autolinking", ["react-native-config", ...options]),
  );
  return [
    ...modules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map(({ sourceDir }) => sourceDir);
}

function runCli(command, args) {
  return execFileSync("npx", ["--no", "--", command, ...args], {
    cwd: ROOT_DIRECTORY,
    encoding: "utf8",
    env: { ...process.env, ...BUILD_ENV, CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
    stdio: "pipe",
  });
}
