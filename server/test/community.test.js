import assert from "node:assert/strict";
import { test } from "node:test";
import { atOnce, newMember, readAllPages, tally } from "./support/client.js";
import { aPost, idsOf, publish, report } from "./support/records.js";
import { startTestServer } from "./support/testServer.js";

const { newModerator, query, url } = await startTestServer();
const moderator = await newModerator();

/** Members of a community that has no posts yet. */
async function newMembers(count) {
  await query("delete from posts");
  return atOnce(count, () => newMember(url));
}

function feedOf(member) {
  return readAllPages(member, "/posts?status=approved");
}

test("a post is pending and its author's alone until a moderator approves it", async () => {
  const [author, reader] = await newMembers(2);
  const { id } = await author.post("/posts", aPost({ status: "approved", text: " <b>Day 3</b> " }));

  const [mine] = await readAllPages(author, "/posts/mine");
  assert.deepEqual([mine.id, mine.status, mine.mine], [id, "pending", true]);
  assert.deepEqual(await feedOf(reader), []);
  for (const call of [
    ["GET", `/posts/${id}`],
    ["GET", `/posts/${id}/replies`],
    ["POST", `/posts/${id}/report`, { reason: "spam" }],
    ["POST", `/posts/${id}/block`],
    ["POST", "/posts", aPost({ parentId: id })],
  ]) {
    assert.equal(await reader.outcome(...call), "404 not_found");
  }
  assert.equal(await reader.outcome("GET", "/posts?status=pending"), "400 invalid_input");

  await moderator.post("/mod/queue", { decision: "approve", postId: id, version: 1 });
  const [shown] = await feedOf(reader);
  assert.deepEqual([shown.text, shown.mine], ["<b>Day 3</b>", false]);
});

test("a thread lists the caller's unpublished replies, oldest first", async () => {
  const [author] = await newMembers(1);
  const { id: parentId } = await publish(author, moderator);
  const rejectedReply = await author.post("/posts", aPost({ parentId }));
  const decision = {
    decision: "reject",
    postId: rejectedReply.id,
    reason: "Off topic.",
    version: 1,
  };
  await moderator.post("/mod/queue", decision);
  const pendingReply = await author.post("/posts", aPost({ parentId }));
  await publish(author, moderator, { parentId });
  await author.post("/posts", aPost());

  const { items } = await author.get(`/posts/${parentId}/unpublished-replies`);
  assert.deepEqual(
    items.map(({ id, rejectReason }) => [id, rejectReason]),
    [
      [rejectedReply.id, "Off topic."],
      [pendingReply.id, null],
    ],
  );
});

test("a thread does not list another member's unpublished replies", async () => {
  const [author, replier] = await newMembers(2);
  const { id: parentId } = await publish(author, moderator);
  await replier.post("/posts", aPost({ parentId }));

  assert.deepEqual((await author.get(`/posts/${parentId}/unpublished-replies`)).items, []);
});

test("the name shown is Anonymous, Member, or the display name as it was when moderated", async () => {
  const [author, reader] = await newMembers(2);
  await publish(author, moderator, { anonymous: false });
  await author.put("/profile", { displayName: "Ada" });
  await publish(author, moderator, { anonymous: false });
  await publish(author, moderator, { anonymous: undefined });
  await author.put("/profile", { displayName: "Never moderated" });

  assert.deepEqual(
    (await feedOf(reader)).map((post) => post.author),
    ["Anonymous", "Ada", "Member"],
  );
});

test("a post is 1 to 1,000 code points, and sending it again stores it once", async () => {
  const [author, other] = await newMembers(2);
  for (const text of [" \n", "🌊".repeat(1001)]) {
    assert.equal(await author.outcome("POST", "/posts", aPost({ text })), "400 invalid_input");
  }

  const post = aPost({ text: "🌊".repeat(1000) });
  await atOnce(3, () => author.post("/posts", post));
  assert.equal(
    await author.outcome("POST", "/posts", { ...post, text: "Changed" }),
    "409 conflict",
  );
  assert.equal(await other.outcome("POST", "/posts", post), "409 conflict");
  assert.deepEqual(idsOf(await readAllPages(author, "/posts/mine")), [post.id]);
});

test("posting and reporting are rate-limited", async () => {
  const [author, reader] = await newMembers(2);
  const post = await publish(author, moderator);
  const posting = await atOnce(21, () => reader.outcome("POST", "/posts", aPost()));
  const reporting = await atOnce(31, () =>
    reader.outcome("POST", `/posts/${post.id}/report`, { reason: "spam" }),
  );

  assert.deepEqual(tally(posting), { 200: 20, "429 rate_limited": 1 });
  assert.deepEqual(tally(reporting), { 204: 30, "429 rate_limited": 1 });
});

test("the feed pages by first approval, with no post lost among those approved together", async () => {
  const [author, reader] = await newMembers(2);
  await query(
    `insert into posts (id, author_id, is_reply, anonymous, author_name, text, status, created_at, published_at)
     select gen_random_uuid(), $1, false, true, 'Anonymous', n, 'approved', now() - n * interval '1 day', now() + n / 7 * interval '1 ms'
     from generate_series(1, 45) n`,
    author.id,
  );
  const expected = await query("select id from posts order by published_at desc, id desc");
  assert.deepEqual(idsOf(await feedOf(reader)), idsOf(expected));
  assert.equal((await readAllPages(author, "/posts/mine")).length, 45);
});

test("replies are moderated, counted, one level deep, and kept out of the feed", async () => {
  const [author, reader] = await newMembers(2);
  const parent = await publish(author, moderator);
  const replies = [
    await publish(reader, moderator, { parentId: parent.id }),
    await publish(author, moderator, { parentId: parent.id }),
  ];
  await reader.post("/posts", aPost({ parentId: parent.id }));
  const unpublished = await reader.post("/posts", aPost());

  assert.deepEqual(
    (await feedOf(author)).map((post) => [post.id, post.replyCount]),
    [[parent.id, 2]],
  );
  assert.deepEqual(
    idsOf(await readAllPages(author, `/posts/${parent.id}/replies`)),
    idsOf(replies),
  );
  for (const { id } of [replies[0], unpublished]) {
    assert.equal(
      await reader.outcome("POST", "/posts", aPost({ parentId: id })),
      "400 invalid_input",
    );
  }

  await reader.delete(`/posts/${parent.id}`);
  assert.equal((await feedOf(reader)).length, 1);
  await author.delete(`/posts/${parent.id}`);
  assert.deepEqual(await feedOf(reader), []);
});

test("GET /posts/mine marks a reply with isReply after its parent was deleted", async () => {
  const [author, replier] = await newMembers(2);
  const parent = await publish(author, moderator);
  await publish(replier, moderator, { parentId: parent.id });
  await author.delete(`/posts/${parent.id}`);

  const [{ isReply, parentId }] = await readAllPages(replier, "/posts/mine");
  assert.deepEqual({ isReply, parentId }, { isReply: true, parentId: null });
});

test("only three different members hide a post, and approving it again settles their reports", async () => {
  const [author, ...readers] = await newMembers(5);
  const post = await publish(author, moderator);
  const newer = await publish(author, moderator);

  await atOnce(3, () => report(readers[0], post));
  await assert.rejects(report(author, post), /invalid_input/);
  await report(readers[1], post);
  assert.deepEqual(idsOf(await feedOf(readers[3])), [newer.id, post.id]);

  await atOnce(2, () => report(readers[2], post));
  await readers[2].post(`/posts/${post.id}/block`);
  assert.deepEqual(idsOf(await feedOf(readers[3])), [newer.id]);
  assert.equal((await author.get(`/posts/${post.id}`)).status, "pending");

  const [{ version }] = await readAllPages(moderator, "/mod/queue");
  await moderator.post("/mod/queue", { decision: "approve", postId: post.id, version });
  for (const reader of readers) await report(reader, post);
  assert.deepEqual(idsOf(await feedOf(readers[3])), [newer.id, post.id]);
});

test("three reports made at the same moment still hide a post", async () => {
  const [author, ...readers] = await newMembers(4);
  const post = await publish(author, moderator);
  await Promise.all(readers.map((reader) => report(reader, post)));
  assert.deepEqual(await feedOf(author), []);
});

test("a block hides one face of an author, so it cannot unmask them, and can be lifted", async () => {
  const [author, ...readers] = await newMembers(3);
  const [masked, named] = [
    await publish(author, moderator),
    await publish(author, moderator, { anonymous: false }),
  ];
  await publish(author, moderator, { parentId: named.id });

  await readers[0].post(`/posts/${masked.id}/block`);
  await readers[1].post(`/posts/${named.id}/block`);
  assert.deepEqual(
    (await feedOf(readers[0])).map((post) => [post.id, post.replyCount]),
    [[named.id, 0]],
  );
  assert.deepEqual(await readAllPages(readers[0], `/posts/${named.id}/replies`), []);
  assert.deepEqual(idsOf(await feedOf(readers[1])), [masked.id]);

  const [block] = await readAllPages(readers[0], "/blocks");
  assert.deepEqual([block.author, block.excerpt], ["Anonymous", masked.text]);
  await readers[1].delete(`/blocks/${block.id}`);
  assert.equal((await feedOf(readers[0])).length, 1);
  await readers[0].delete(`/blocks/${block.id}`);
  assert.equal((await feedOf(readers[0])).length, 2);
});
