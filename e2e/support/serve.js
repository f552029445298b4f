import { fork } from "node:child_process";
import { once } from "node:events";
import { exportPreview, exportTestPreview, servePreview } from "../../dev/preview.js";
import { dropDatabase } from "../../dev/server/database.js";
import { DATABASE_URL, SERVER_PORT } from "./addresses.js";

// The export comes first, so that its failure leaves no server running.
const buildExport = process.argv.includes("--benchmark") ? exportPreview : exportTestPreview;
if (!process.env.REUSE_EXPORT) buildExport();

await dropDatabase(DATABASE_URL);
const server = fork(new URL("../../dev/server.js", import.meta.url), {
  env: { ...process.env, DATABASE_URL, MODEL_URL: undefined, PORT: SERVER_PORT },
});
server.on("exit", (code) => process.exit(code));
process.on("SIGTERM", () => server.kill());
await once(server, "message");
await servePreview(SERVER_PORT + 1);
process.send?.("ready");
