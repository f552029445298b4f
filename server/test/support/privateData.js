import assert from "node:assert/strict";

/** Tests put this in user-written fields, and then search the server's log for it. */
export const PRIVATE_TEXT = "PrivateUserText";

// The dev entry's inbox prints these lines on purpose; they are not part of the server's log.
const INBOX_LINE = /^Sign-in code for .*: (\d{6})$/gm;

/** Asserts that `server` logged no user text, address or code, and no id or token of `members`. */
export function assertNoPrivateDataLogged(server, members) {
  const output = server.getOutput();
  const log = output.replace(INBOX_LINE, "").replace(/"pid":\d+/g, "");

  const secrets = [
    PRIVATE_TEXT,
    "@example.com",
    ...members.flatMap(({ id, token }) => [id, token]),
  ];
  const loggedSecrets = secrets.filter((secret) => log.includes(secret));
  assert.deepEqual(loggedSecrets, []);

  const loggedNumbers = new Set(log.match(/\d+/g));
  const codes = Array.from(output.matchAll(INBOX_LINE), ([, code]) => code);
  const loggedCodes = codes.filter((code) => loggedNumbers.has(code));
  assert.deepEqual(loggedCodes, []);
}
