import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export const DEV_ENTRY = new URL("../../../dev/server.js", import.meta.url);
export const PRODUCTION_ENTRY = new URL("../../index.js", import.meta.url);

// The port in the production entry's "Listening" log line, or in the dev entry's start message.
const LISTENING_PORT = /(?:"port":|is at http:\S+:)(\d+)/;

/** Runs `entryUrl` in a child process until it listens or exits. `url` is null if it exited. */
export async function spawnServer(entryUrl, env) {
  const child = spawn(process.execPath, [fileURLToPath(entryUrl)], {
    env: { ...process.env, HOST: "127.0.0.1", LOG_LEVEL: "info", MODEL_URL: "", PORT: "0", ...env },
  });
  const exitCode = once(child, "close").then(([code]) => code);

  const outputLines = [];
  const listeningUrl = new Promise((resolve) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on("line", (line) => {
        outputLines.push(line);
        const port = line.match(LISTENING_PORT)?.[1];
        if (port) resolve(`http://127.0.0.1:${port}`);
      });
    }
  });

  return {
    exitCode,
    getOutput: () => outputLines.join("\n"),
    /** Resolves to the exit code. */
    sendSignal(signalName) {
      child.kill(signalName);
      return exitCode;
    },
    url: await Promise.race([listeningUrl, exitCode.then(() => null)]),
  };
}
