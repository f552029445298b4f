import { fork } from "node:child_process";
import { once } from "node:events";
import { exportPreview, servePreview } from "../../dev/preview.js";
import { dropDatabase } from "../../dev/server/database.js";
import { DATABASE_URL, SERVER_PORT } from "./addresses.js";

await dropDatabase(DATABASE_URL);
const server = fork(new URL("../../dev/server.js", import.meta.url), {
  env: { ...process.env, DATABASE_URL, MODEL_URL: undefined, PORT: SERVER_PORT },
});
server.on("exit", (code) => process.exit(code));
process.on("SIGTERM", () => server.kill());
const listening = once(server, "message");

if (!process.env.REUSE_EXPORT) exportPreview();
await listening;
await servePreview(SERVER_PORT + 1);
process.send?.("ready");
