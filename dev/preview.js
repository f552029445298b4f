import { buildSync } from "esbuild";
import express from "express";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { availableParallelism } from "node:os";
import path from "node:path";

const DIST = path.join(import.meta.dirname, "dist");

/** Builds the browser export with Expo's own minifier, as the benchmark measures it. */
export function exportPreview(...expoArgs) {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  const args = ["--platform", "web", "--max-workers", availableParallelism(), ...expoArgs];
  // A larger young generation reduces the time that Babel spends in garbage collection.
  execFileSync(process.execPath, ["--max-semi-space-size=64", expo, "export", ...args], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
  });
}

/** Builds the same export for the browser tests. Minifying with esbuild halves a cold build. */
export function exportTestPreview() {
  exportPreview("--no-minify");
  buildSync({
    absWorkingDir: path.join(DIST, "_expo/static/js/web"),
    allowOverwrite: true,
    entryPoints: ["*.js"],
    logLevel: "error",
    minify: true,
    outdir: ".",
  });
}

export async function servePreview(port) {
  const server = express()
    .use(express.static(DIST))
    .use((request, response) => response.sendFile("index.html", { root: DIST }))
    .listen(port, "127.0.0.1");
  await once(server, "listening");
  return server;
}
