import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { beforeEach, test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";
import { eventually, newMember, readAllPages, signIn, tally } from "./support/client.js";
import { aPost, idsOf, publish, report } from "./support/records.js";
import { startTestServer } from "./support/testServer.js";

const { databaseUrl, newModerator, push, query, url } = await startTestServer();
const moderator = await newModerator();
let author;
let reader;

beforeEach(async () => {
  await query("delete from posts");
  [author, reader] = await Promise.all([newMember(url), newMember(url)]);
});

function decide(post, version, decision, reason, by = moderator) {
  return by.outcome("POST", "/mod/queue", { decision, postId: post.id, reason, version });
}

function queue(list) {
  return readAllPages(moderator, `/mod/queue?list=${list}`);
}

test("with 400 waiting, at-risk items come first, then the oldest, and a reply shows its parent", async () => {
  const parent = await publish(author, moderator);
  const waiting = await query(
    `insert into posts (id, author_id, is_reply, anonymous, author_name, text, created_at)
     select gen_random_uuid(), $1, false, true, 'Anonymous', n, now() - (401 - n) * interval '1 minute'
     from generate_series(1, 400) n returning id`,
    author.id,
  );
  const urgent = await reader.post(
    "/posts",
    aPost({ parentId: parent.id, text: "I want to kill myself" }),
  );

  assert.deepEqual(idsOf(await queue("pending")), idsOf([urgent, ...waiting]));
  const { counts, items } = await moderator.get("/mod/queue");
  assert.deepEqual(counts, { pending: 401, reported: 0 });
  assert.deepEqual(
    [items[0].atRisk, items[0].parent],
    [true, { author: "Anonymous", text: parent.text }],
  );
  assert.deepEqual([items[1].atRisk, items[1].parent, items[1].wasPublished], [false, null, false]);
});

test("reported items show their reasons, and a report that the moderator has not seen is not dismissed", async () => {
  const [older, worrying] = [await publish(author, moderator), await publish(author, moderator)];
  await report(reader, older);
  const [seen] = await queue("reported");
  await report(await newMember(url), older);
  await report(reader, worrying, "at_risk");
  assert.equal(await decide(older, seen.version, "dismiss"), "409 conflict");

  const items = await queue("reported");
  assert.deepEqual(
    items.map(({ id, reports }) => [id, reports]),
    [
      [worrying.id, [{ count: 1, reason: "at_risk" }]],
      [older.id, [{ count: 2, reason: "spam" }]],
    ],
  );
  assert.equal(await decide(older, items[1].version, "dismiss"), "200");
  assert.deepEqual((await moderator.get("/mod/queue")).counts, { pending: 0, reported: 1 });
  assert.equal((await reader.get(`/posts/${older.id}`)).status, "approved");
});

test("an unpublished post is rejected and a published one removed, with a reason for its author", async () => {
  const [published, fresh] = [
    await publish(author, moderator),
    await author.post("/posts", aPost()),
  ];
  assert.equal(await decide(fresh, 1, "reject", "  "), "400 invalid_input");
  assert.equal(await decide(fresh, 1, "dismiss"), "400 invalid_input");
  assert.equal(await decide(published, 2, "remove"), "400 invalid_input");

  await decide(fresh, 1, "reject", "Off topic");
  await decide(published, 2, "reject", "Unkind");
  assert.equal(await decide(fresh, 2, "approve"), "409 conflict");
  assert.deepEqual(
    (await readAllPages(author, "/posts/mine")).map(
      ({ rejectReason, status }) => `${status}: ${rejectReason}`,
    ),
    ["rejected: Off topic", "removed: Unkind"],
  );
  assert.equal(await reader.outcome("GET", `/posts/${published.id}`), "404 not_found");
});

test("of two moderators deciding at once, one is recorded and the other told", async () => {
  const second = await newModerator();
  const post = await author.post("/posts", aPost());
  const outcomes = await Promise.all([
    decide(post, 1, "approve"),
    decide(post, 1, "reject", "Spam", second),
  ]);

  assert.deepEqual(tally(outcomes), { 200: 1, "409 conflict": 1 });
  assert.deepEqual(
    await query(
      "select moderator_id as by, decision, status from decisions join posts on posts.id = post_id",
    ),
    [
      outcomes[0] === "200"
        ? { by: moderator.id, decision: "approve", status: "approved" }
        : { by: second.id, decision: "reject", status: "rejected" },
    ],
  );
});

test("a bar stops an author posting, shows on no post under their other face, and can be lifted", async () => {
  const [masked, named] = [
    await author.post("/posts", aPost()),
    await author.post("/posts", aPost({ anonymous: false })),
  ];
  await moderator.post("/mod/bars", { postId: masked.id });

  assert.equal(await author.outcome("POST", "/posts", aPost({ anonymous: false })), "403 barred");
  assert.deepEqual(
    (await queue("pending")).map((item) => [item.id, item.authorBarred]),
    [
      [masked.id, true],
      [named.id, false],
    ],
  );

  await author.delete(`/posts/${masked.id}`);
  assert.equal((await author.get("/community")).barred, true);
  const [bar] = await readAllPages(moderator, "/mod/bars");
  await moderator.delete(`/mod/bars/${bar.id}`);
  assert.equal(await author.outcome("POST", "/posts", aPost()), "200");
});

test("the author's devices are told of a decision, and a phone that changed hands is not", async () => {
  const [kept, handedOn] = [
    { platform: "ios", token: randomUUID() },
    { platform: "android", token: randomUUID() },
  ];
  for (const device of [handedOn, kept]) await author.put("/device-tokens", device);
  await reader.put("/device-tokens", handedOn);
  await reader.delete("/device-tokens", kept);

  await decide(
    await author.post("/posts", aPost({ text: "Private words" })),
    1,
    "reject",
    "Private reason",
  );
  await eventually(() => push.sent.length > 0);
  assert.deepEqual(
    push.sent.map(({ device, notice }) => [device, notice.title]),
    [[kept, "Your post wasn't published"]],
  );
  assert.doesNotMatch(JSON.stringify(push.sent), /Private/);
});

test("a failed notice undoes no decision, and a dead token is dropped", async (t) => {
  for (const token of ["failing", "dead"])
    await author.put("/device-tokens", { platform: "ios", token });
  t.mock.method(push, "send", async ({ token }) =>
    token === "dead" ? "dead" : assert.fail("Push is down"),
  );
  const post = await publish(author, moderator);

  function tokens() {
    return query("select token from device_tokens where user_id = $1", author.id);
  }
  await eventually(async () => (await tokens()).length === 1);
  assert.deepEqual(await tokens(), [{ token: "failing" }]);
  assert.equal((await reader.get(`/posts/${post.id}`)).status, "approved");
});

test("the operator's command gives and takes the staff role by address", async () => {
  function staff(...words) {
    const script = fileURLToPath(new URL("../staff.js", import.meta.url));
    return promisify(execFile)(process.execPath, [script, ...words], {
      env: { ...process.env, DATABASE_URL: databaseUrl },
    });
  }
  const colleague = await signIn(url);

  await Promise.all([
    staff("grant", colleague.email.toUpperCase()),
    assert.rejects(staff("grant", "nobody@example.com"), /no account/),
  ]);
  assert.equal(await colleague.outcome("GET", "/mod/queue"), "200");
  await staff("revoke", colleague.email);
  assert.equal(await colleague.outcome("GET", "/mod/queue"), "403 staff_only");
});
