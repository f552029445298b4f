import { fork } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { createServer } from "node:net";

const serverPort = Number(process.env.PORT ?? 4000);
const appPort = serverPort + 1;
const children = [];

function run(script, args, stdin) {
  const child = fork(script, args, { stdio: [stdin, "inherit", "inherit", "ipc"] });
  children.push(child);
  child.on("exit", (code) => {
    process.exitCode ??= code ?? 0;
    stopAll();
  });
  return child;
}

function stopAll() {
  children.forEach((child) => child.kill());
}

async function requireFreePort(port) {
  const probe = createServer().listen(port);
  try {
    await once(probe, "listening");
    probe.close();
  } catch {
    console.error(`Port ${port} is taken. Stop what uses it, or run: PORT=${port + 9} npm run dev`);
    process.exit(1);
  }
}

await requireFreePort(appPort);
process.on("SIGINT", stopAll).on("SIGTERM", stopAll);

run(new URL("server.js", import.meta.url), [], "ignore").once("message", () => {
  console.log(`\nOpen Leeward at http://localhost:${appPort} (the first load takes a minute).`);
  console.log("Sign-in codes are printed here. Ctrl-C stops everything.\n");
  const expo = createRequire(import.meta.url).resolve("expo/bin/cli");
  run(expo, ["start", import.meta.dirname, "--offline", "--port", String(appPort)], "inherit");
});
