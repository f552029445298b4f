import { randomUUID } from "node:crypto";
import { ROUTES } from "../../routes.js";
import { addPasskey, createAuthenticator } from "./authenticator.js";
import { requestCode } from "./client.js";
import {
  aCrisis,
  anAttempt,
  ANSWERS,
  aPost,
  aRitual,
  aSlip,
  aTestResult,
  isoDaysAgo,
  publish,
} from "./records.js";

/** Settings with which both /.well-known files are served. */
export const PHONE_APPS = {
  ANDROID_CERT_FINGERPRINTS: Array(32).fill("AB").join(":"),
  ANDROID_PACKAGE: "com.example.leeward",
  APPLE_APP_ID: "ABCDE12345.com.example.leeward",
};

// For each route that takes input or reads what others wrote: sets the scene, and gives the input.
const SAMPLES = {
  "DELETE /auth/passkeys/:id": async ({ member, origin }) => ({
    params: await addPasskey(member, origin),
  }),
  "DELETE /blocks/:id": async (scene) => ({ params: await aBlock(scene) }),
  "DELETE /crisis-sessions/:id": async ({ member }) => ({
    params: await member.post("/crisis-sessions", aCrisis()),
  }),
  "DELETE /device-tokens": () => ({ body: { token: randomUUID() } }),
  "DELETE /mod/bars/:id": async (scene) => ({ params: await aBar(scene) }),
  "DELETE /posts/:id": async ({ member }) => ({ params: await member.post("/posts", aPost()) }),
  "DELETE /rituals/:date/check-in": async ({ member }) => ({
    params: await member.post("/rituals", aRitual({ mood: 3 })),
  }),
  "DELETE /slips/:id": async ({ member }) => ({ params: await member.post("/slips", aSlip()) }),
  "GET /blocks": aBlock,
  "GET /mod/bars": aBar,
  "GET /posts/:id": async (scene) => ({ params: await othersPost(scene) }),
  "GET /posts/:id/replies": async (scene) => {
    const parent = await othersPost(scene);
    await othersPost(scene, { parentId: parent.id });
    return { params: parent };
  },
  "GET /posts/:id/unpublished-replies": async (scene) => {
    const parent = await othersPost(scene);
    await scene.member.post("/posts", aPost({ parentId: parent.id }));
    return { params: parent };
  },
  "POST /account/deletion-status": ({ member }) => ({ body: { token: member.token } }),
  "POST /attempts": () => ({ body: anAttempt() }),
  "POST /auth/email-code": ({ member }) => ({ body: { email: member.email } }),
  "POST /auth/passkey/register": async ({ member, origin }) => {
    const options = await member.post("/auth/passkey/register-options");
    return { body: { response: createAuthenticator(origin).create(options) } };
  },
  "POST /auth/passkey/sign-in": async ({ member, origin }) => {
    const passkey = await addPasskey(member, origin);
    return { body: { response: passkey.get(await member.post("/auth/passkey/sign-in-options")) } };
  },
  "POST /auth/verify": async ({ member: { email, url } }) => ({
    body: { code: await requestCode(url, email), email },
  }),
  "POST /crisis-sessions": () => ({ body: aCrisis() }),
  "POST /device-tokens/release": () => ({ body: { token: randomUUID() } }),
  "POST /entitlement": () => ({ body: { receipt: `dev:weekly:${randomUUID()}` } }),
  "POST /mod/bars": async (scene) => ({ body: { postId: (await othersPost(scene)).id } }),
  "POST /mod/queue": async ({ other }) => {
    const { id } = await other.post("/posts", aPost());
    return { body: { decision: "reject", postId: id, reason: "It is off topic.", version: 1 } };
  },
  "POST /posts": async (scene) => ({ body: aPost({ parentId: (await othersPost(scene)).id }) }),
  "POST /posts/:id/block": async (scene) => ({ params: await othersPost(scene) }),
  "POST /posts/:id/report": async (scene) => ({
    body: { reason: "spam" },
    params: await othersPost(scene),
  }),
  "POST /rituals": () => ({
    body: aRitual({ committed: true, craving: 2, lessonId: "lesson-01", mood: 4 }),
  }),
  "POST /slips": () => ({ body: aSlip() }),
  "POST /test-results": () => ({
    body: aTestResult({
      aiSummary: "Stress leads.",
      createdAt: isoDaysAgo(0),
      triggers: [{ name: "stress", weight: 0.8 }],
    }),
  }),
  "POST /test-results/chart": () => ({ body: { answers: ANSWERS } }),
  "PUT /device-tokens": () => ({ body: { platform: "ios", token: randomUUID() } }),
  "PUT /plan": () => ({
    body: {
      checklist: { clearOut: true },
      goal: { name: "A bike", price: 600 },
      ifThen: { coffee: "Tea instead" },
      reasons: ["To breathe"],
    },
  }),
  "PUT /profile": () => ({
    body: {
      costPerDay: 8.5,
      currency: "EUR",
      dailyUnits: 20,
      displayName: "Ada",
      locale: "de-DE",
      products: ["cigarette"],
      quitAt: isoDaysAgo(3),
      timezone: "Europe/Berlin",
    },
  }),
  "PUT /slips/:id": async ({ member }) => ({
    body: { note: "At the station" },
    params: await member.post("/slips", aSlip()),
  }),
};

/**
 * Every route, with its `name` and `prepare(scene)`, which gives a call that should succeed as
 * `{client, method, path, body}`. A scene is `{member, other, moderator, origin}`. Some calls use a
 * member up, so each needs a fresh `member` and `other`.
 */
export const SAMPLED_ROUTES = ROUTES.map((route) => {
  const method = route.method.toUpperCase();
  const name = `${method} ${route.path}`;

  async function prepare(scene) {
    const { body, params } = (await SAMPLES[name]?.(scene)) ?? {};
    const path = route.path.replace(/:(\w+)/g, (match, param) => params[param]);
    return {
      body,
      client: route.access === "staff" ? scene.moderator : scene.member,
      method,
      path,
    };
  }
  return { ...route, name, prepare };
});

function othersPost({ moderator, other }, fields) {
  return publish(other, moderator, fields);
}

async function aBlock(scene) {
  await scene.member.post(`/posts/${(await othersPost(scene)).id}/block`);
  return (await scene.member.get("/blocks")).items[0];
}

async function aBar(scene) {
  await scene.moderator.post("/mod/bars", { postId: (await othersPost(scene)).id });
  return (await scene.moderator.get("/mod/bars")).items[0];
}
