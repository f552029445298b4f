import { buildSync } from "esbuild";
import path from "node:path";

const MODULE_NAMES = ["accountStore", "deviceStore", "outbox", "session", "sync", "synced"];

// The outbox property restarts the app over 4,000 times. Evaluating one bundle for each restart is
// much faster than jest.resetModules, which resolves and compiles every module again.
const { outputFiles } = buildSync({
  bundle: true,
  format: "cjs",
  packages: "external",
  stdin: {
    contents: MODULE_NAMES.map((name) => `export * from "./${name}";`).join("\n"),
    resolveDir: path.join(__dirname, "../state"),
  },
  write: false,
});
const evaluateBundle = new Function("module", "require", outputFiles[0].text);

/** The exports of a new instance of MODULE_NAMES. `packageMocks` replaces packages by name. */
export function loadStateModules(packageMocks) {
  const bundleModule = {};
  evaluateBundle(bundleModule, (name) => packageMocks[name] ?? require(name));
  return bundleModule.exports;
}
