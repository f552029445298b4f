import assert from "node:assert/strict";
import { describe, test } from "node:test";
import fc from "fast-check";
import { atOnce, createModerator, newMember } from "../support/client.js";
import { createCluster } from "../support/cluster.js";
import { createRequestMutationArbitrary } from "../support/invalidInput.js";
import { assertNoPrivateDataLogged } from "../support/privateData.js";
import { PHONE_APPS, SAMPLED_ROUTES } from "../support/routeSamples.js";

const SEED = 2027;
const ORIGIN = "http://localhost:4001";

// A request that passes validation here consumes a code, challenge, id or version. Without
// a new one, later requests would be rejected before they reach the code under test.
const SINGLE_USE_ROUTES = [
  "POST /auth/passkey/register",
  "POST /auth/passkey/sign-in",
  "POST /auth/verify",
  "POST /mod/queue",
  "POST /posts",
];

const { query, startServer } = await createCluster();
const server = await startServer({ ...PHONE_APPS, APP_URL: ORIGIN, TRUSTED_PROXIES: "1" });
const moderator = await createModerator(server.url, query);
const members = [moderator];

async function prepareValidRequest(route) {
  const [member, other] = await atOnce(2, () => newMember(server.url));
  members.push(member, other);
  return route.prepare({ member, moderator, origin: ORIGIN, other });
}

describe("invalid input gets no 5xx response", { concurrency: 4 }, () => {
  for (const route of SAMPLED_ROUTES) {
    test(route.name, async () => {
      let request = await prepareValidRequest(route);
      const isSingleUse = SINGLE_USE_ROUTES.includes(route.name);
      const mutations = fc.sample(createRequestMutationArbitrary(route, request.body), {
        numRuns: route.body && !isSingleUse ? 200 : 60,
        seed: SEED,
      });

      for (const mutate of mutations) {
        const { body, client, headers, method, path } = { ...request, ...mutate(request) };
        const response = await client.send(method, path, body, headers);
        const input = JSON.stringify({ body, headers, path }).slice(0, 1000);
        assert.ok(response.status < 500, `Status ${response.status} for ${input}`);
        assert.ok(response.status < 400 || response.body.error.message, `No message for ${input}`);

        // A rate limit would stop the remaining inputs before the handler.
        if (response.status === 429) await query("delete from rate_limits");
        if (isSingleUse && response.body?.error?.code !== "invalid_input") {
          request = await prepareValidRequest(route);
        }
      }
    });
  }
});

test("the server is healthy after the invalid requests", async () => {
  assert.equal(await moderator.outcome("GET", "/health"), "200");
});

test("the invalid requests left no private data in the log", () => {
  assertNoPrivateDataLogged(server, members);
});
