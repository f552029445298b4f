import assert from "node:assert/strict";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { after, test } from "node:test";
import { SMTPServer } from "smtp-server";
import { dropDatabase } from "../../dev/server/database.js";
import { createClient, newAddress } from "./support/client.js";
import { REQUIRED_SETTINGS } from "./support/deploymentSettings.js";
import { ANSWERS } from "./support/records.js";
import { createScratchDatabase } from "./support/scratchDatabase.js";
import { PRODUCTION_ENTRY, spawnServer } from "./support/serverProcess.js";

const deliveries = [];
const smtpServer = new SMTPServer({
  allowInsecureAuth: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onAuth: ({ password, username }, session, callback) =>
    callback(null, { user: { password, username } }),
  async onData(stream, { envelope, user }, callback) {
    const recipients = envelope.rcptTo.map(({ address }) => address);
    deliveries.push({ credentials: user, message: await text(stream), recipients });
    callback();
  },
});
await once(smtpServer.listen(0, "127.0.0.1"), "listening");

const databaseUrl = await createScratchDatabase();
const server = await spawnServer(PRODUCTION_ENTRY, {
  ...REQUIRED_SETTINGS,
  DATABASE_URL: databaseUrl,
  SMTP_URL: `smtp://leeward:p%40ss@127.0.0.1:${smtpServer.server.address().port}`,
});
const visitor = createClient(server.url);

after(async () => {
  await server.sendSignal("SIGKILL");
  smtpServer.close();
  await dropDatabase(databaseUrl);
});

async function requestCodeMail(email) {
  await visitor.post("/auth/email-code", { email });
  return deliveries.at(-1);
}

async function signInBySmtp(email) {
  const { message } = await requestCodeMail(email);
  const [, code] = message.match(/code is (\d{6})/);
  const { token } = await visitor.post("/auth/verify", { code, email });
  return createClient(server.url, token);
}

test("a code that was sent by SMTP signs in", async () => {
  const email = newAddress();
  const member = await signInBySmtp(email);
  assert.equal((await member.get("/sync")).account.email, email);
});

test("mail goes from MAIL_FROM to the requested address only", async () => {
  const { message, recipients } = await requestCodeMail("o'neil+quit@example.com");
  assert.deepEqual(recipients, ["o'neil+quit@example.com"]);
  assert.match(message, /^From: Leeward <hello@example.com>/m);
});

test("the credentials in SMTP_URL are percent-decoded", async () => {
  const { credentials } = await requestCodeMail(newAddress());
  assert.deepEqual(credentials, { password: "p@ss", username: "leeward" });
});

test("the production entry rejects a dev receipt", async () => {
  const member = await signInBySmtp(newAddress());
  const outcome = await member.outcome("POST", "/entitlement", { receipt: "dev:annual:1" });
  assert.equal(outcome, "400 receipt_not_accepted");
});

test("the production entry does not serve the dev inbox", async () => {
  const email = newAddress();
  await requestCodeMail(email);
  assert.equal(await visitor.outcome("GET", `/dev/mail?to=${email}`), "404 not_found");
});

test("the production entry has no canned model when MODEL_URL is unset", async () => {
  const outcome = await visitor.outcome("POST", "/test-results/chart", { answers: ANSWERS });
  assert.equal(outcome, "503 unavailable");
});

test("the production entry sends no CORS header", async () => {
  const origin = "http://localhost:4001";
  const { headers } = await visitor.send("GET", "/health", undefined, { origin });
  assert.equal(headers["access-control-allow-origin"], undefined);
});
