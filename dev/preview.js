import express from "express";
import { execFileSync } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import path from "node:path";

const DIST = path.join(import.meta.dirname, "dist");

/** Builds the minified browser export that the browser tests and the benchmark use. */
export function exportPreview() {
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  execFileSync(process.execPath, [expo, "export", "--platform", "web"], {
    cwd: import.meta.dirname,
    env: { ...process.env, EXPO_OFFLINE: "1" },
    stdio: ["ignore", "ignore", "inherit"],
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
