import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { request } from "node:http";
import { text } from "node:stream/consumers";
import { setTimeout as pause } from "node:timers/promises";
import { codeIn } from "../../../dev/server/inbox.js";

/** A caller of the API. `send` gives any reply; `get` and the like give the body of a success. */
export function createClient(url, token) {
  async function send(method, path, body, headers) {
    const payload = Buffer.isBuffer(body) ? body : Buffer.from(JSON.stringify(body) ?? "");
    const options = {
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(payload.length > 0 && {
          "content-length": payload.length,
          "content-type": "application/json",
        }),
        ...headers,
      },
      method,
      path,
    };
    const response = await new Promise((resolve, reject) => {
      request(url, options, resolve).on("error", reject).end(payload);
    });
    const reply = await text(response);
    return {
      body: reply ? JSON.parse(reply) : undefined,
      headers: response.headers,
      status: response.statusCode,
    };
  }

  async function succeed(method, path, body) {
    const reply = await send(method, path, body);
    assert.ok(reply.status < 300, `${method} ${path} gave ${JSON.stringify(reply.body?.error)}`);
    return reply.body;
  }

  return {
    delete: (path, body) => succeed("DELETE", path, body),
    get: (path) => succeed("GET", path),
    /** The status of a success, or the status and code of a refusal, such as "404 not_found". */
    async outcome(...call) {
      const { body, status } = await send(...call);
      return body?.error ? `${status} ${body.error.code}` : String(status);
    },
    post: (path, body) => succeed("POST", path, body),
    put: (path, body) => succeed("PUT", path, body),
    send,
    token,
    url,
  };
}

export function newAddress() {
  return `${randomUUID()}@example.com`;
}

export async function requestCode(url, email) {
  const visitor = createClient(url);
  await visitor.post("/auth/email-code", { email });
  return codeIn(await visitor.get(`/dev/mail?to=${encodeURIComponent(email)}`));
}

export async function signIn(url, email = newAddress()) {
  const code = await requestCode(url, email);
  const { account, token } = await createClient(url).post("/auth/verify", { code, email });
  return { ...createClient(url, token), ...account };
}

export async function newMember(url) {
  const member = await signIn(url);
  await member.post("/entitlement", { receipt: `dev:annual:${randomUUID()}` });
  return member;
}

export async function createModerator(url, query) {
  const moderator = await signIn(url);
  await query("update users set staff = true where id = $1", moderator.id);
  return moderator;
}

export async function readAllPages(client, path) {
  const items = [];
  for (let cursor = ""; cursor !== null;) {
    const page = await client.get(`${path}${path.includes("?") ? "&" : "?"}cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.next;
  }
  return items;
}

export function atOnce(count, act) {
  return Promise.all(Array.from({ length: count }, (_, index) => act(index)));
}

/** How often each value occurs. */
export function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

export async function eventually(isSo, patienceMs = 15_000) {
  const deadline = Date.now() + patienceMs;
  while (!(await isSo())) {
    assert.ok(Date.now() < deadline, `It never came true that ${isSo}`);
    await pause(20);
  }
}
