import { auditScreen } from "./support/accessibility.js";
import { SERVER_URL } from "./support/addresses.js";
import {
  composeFirstPost,
  createModerator,
  createUniqueText,
  getCard,
  getDialogButton,
  publishPost,
  readPostRow,
  scrollToCard,
  scrollToLastCard,
  submitDecision,
  submitPost,
  test,
} from "./support/community.js";
import { button, cutServer, expect, shown, tab } from "./support/test.js";
import { createMember, openAppAsUser, query } from "./support/users.js";

const CRISIS_TEXT = "I don't want to be alive anymore";
const CRISIS_HELPLINE = "988 Suicide & Crisis Lifeline";

test("acceptance 7", async ({ author, openPhone }) => {
  const olderPost = await publishPost(author, "An older post.");
  const text = createUniqueText("Day 3, and <b>coffee</b> tastes **different**.");
  const authorPage = await openPhone(author, "/community");
  await composeFirstPost(authorPage, text);
  await button(authorPage, "Send for review").click();
  await expect(tab(authorPage, "My posts")).toHaveAttribute("aria-selected", "true");
  await expect(getCard(authorPage, text)).toContainText("Pending review");

  const readerPage = await openPhone(await createMember(), "/community");
  await scrollToCard(readerPage, olderPost.text);
  await expect(getCard(readerPage, text)).toHaveCount(0);

  const moderatorPage = await openPhone(await createModerator(), "/moderation");
  await button(await scrollToCard(moderatorPage, text), "Approve").click();
  await expect(getCard(moderatorPage, text)).toHaveCount(0);

  await tab(readerPage, "Feed").click();
  await expect(getCard(readerPage, text)).toBeVisible();
  await tab(authorPage, "My posts").click();
  await expect(getCard(authorPage, text)).toContainText("Published");
});

test("acceptance 8", async ({ author, openPhone }) => {
  const text = createUniqueText("A week without it.");
  const authorPage = await openPhone(author, "/community");
  await composeFirstPost(authorPage, text);
  await expect(authorPage.getByRole("switch")).toBeChecked();
  await expect(authorPage.getByRole("switch")).toContainText("Others will see: Anonymous");
  await button(authorPage, "Send for review").click();
  await expect(getCard(authorPage, text)).toBeVisible();

  const moderatorPage = await openPhone(await createModerator(), "/moderation");
  const queueCard = await scrollToCard(moderatorPage, text);
  await expect(queueCard).not.toContainText("Harbour");
  await button(queueCard, "Approve").click();
  await expect(queueCard).toHaveCount(0);

  const feedCard = await scrollToCard(await openPhone(await createMember(), "/community"), text);
  await expect(feedCard).toContainText("Anonymous");
  await expect(feedCard).not.toContainText("Harbour");
});

test("a named post carries the name that the composer showed", async ({ author, openPhone }) => {
  const page = await openPhone(author, "/community");
  await composeFirstPost(page, "Signed words.");
  await page.getByRole("switch").click();
  await expect(page.getByRole("switch")).toContainText("Others will see: Harbour");
  await button(page, "Send for review").click();
  await expect(getCard(page, "Signed words.")).toContainText("Harbour");
});

test("a post is limited to 1,000 code points after trimming", async ({ author, openPhone }) => {
  const page = await openPhone(author, "/community");
  await composeFirstPost(page, "🌿".repeat(1001));
  await button(page, "Send for review").click();
  await expect(page.getByRole("alert")).toHaveText("Keep it to 1,000 characters.");

  await page.getByLabel("Your words").fill(` ${"🌿".repeat(1000)}\n`);
  await expect(shown(page, "1,000 / 1,000")).toBeVisible();
  await button(page, "Send for review").click();
  await expect(getCard(page, "🌿")).toContainText("Pending review");
});

test("offline, the feed offers a retry", async ({ author, page }) => {
  const post = await publishPost(author, "Back online.");
  await cutServer(page);
  await openAppAsUser(page, author);
  await tab(page, "Community").click();
  await expect(shown(page, "You're offline")).toBeVisible();

  // Without an "online" event, so that only the button can cause the refetch.
  await page.unrouteAll();
  await button(page, "Try again").click();
  await expect(await scrollToCard(page, post.text)).toBeVisible();
});

test("paging resumes when the network reconnects", async ({ author, openPhone }) => {
  await insertPublishedPosts(author, { label: "Paged", rowCount: 25 });
  const page = await openPhone(author, "/community?tab=mine");
  await getCard(page, "Paged 1.").waitFor();
  const restoreServer = await cutServer(page);
  await scrollToLastCard(page, "Paged 20.");
  await expect(shown(page, "You're offline")).toBeVisible();

  await restoreServer();
  await expect(getCard(page, "Paged 21.")).toBeVisible();
});

test("offline, a draft survives a failed send and a restart", async ({ author, openPhone }) => {
  const page = await openPhone(author, "/community");
  await composeFirstPost(page, "Written in a tunnel.");
  await cutServer(page);
  await button(page, "Send for review").click();
  await expect(page.getByRole("alert")).toContainText("You're offline");

  await page.reload();
  await expect(page.getByLabel("Your words")).toHaveValue("Written in a tunnel.");
});

test("a retry after a lost response stores the post once", async ({ author, openPhone }) => {
  const page = await openPhone(author, "/community");
  await composeFirstPost(page, "Sent twice.");
  await page.route(`${SERVER_URL}/posts`, (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await button(page, "Send for review").click();
  await button(page, "Try again").click();

  await expect(getCard(page, "Sent twice.")).toHaveCount(1);
  await button(page, "Share").click();
  await expect(page.getByLabel("Your words")).toHaveValue("");
});

test("crisis wording shows the helpline card offline, and after the post is sent", async ({
  author,
  openPhone,
}) => {
  const page = await openPhone(author, "/community");
  await composeFirstPost(page, CRISIS_TEXT);
  const restoreServer = await cutServer(page);
  await button(page, "Send for review").click();
  await expect(shown(page, CRISIS_HELPLINE)).toBeInViewport();
  await expect(page.getByRole("alert")).toContainText("You're offline");

  await restoreServer();
  await button(page, "Try again").click();
  await expect(shown(page, "Sent for review")).toBeVisible();
  await expect(shown(page, CRISIS_HELPLINE)).toBeInViewport();
});

test("a reply is pending in its thread, and counted once approved", async ({
  author,
  openPhone,
}) => {
  const post = await publishPost(author, "What helps after dinner?");
  const page = await openPhone(author, "/community");
  await (await scrollToCard(page, post.text)).getByRole("link").click();
  await composeFirstPost(page, "A short walk.", "Write a reply");
  await button(page, "Send for review").click();
  await expect(getCard(page, "A short walk.")).toContainText("Pending review");

  const [reply] = await query("select id from posts where parent_id = $1", [post.id]);
  await submitDecision(reply, "approve");
  await button(page, "Back").click();
  await (await scrollToCard(page, post.text)).getByRole("link", { name: "1 reply" }).click();
  await expect(getCard(page, "A short walk.")).toHaveText(/A short walk\.$/);
});

test("an author deletes their own post", async ({ author, openPhone }) => {
  const post = await publishPost(author, "Second thoughts.");
  const page = await openPhone(author, "/community?tab=mine");
  await getCard(page, post.text).getByRole("link").click();
  await button(page, "Write a reply").waitFor();
  await button(page, "Delete post").click();
  await getDialogButton(page, "Delete").click();

  await expect(shown(page, "Nothing shared yet")).toBeVisible();
  expect(await readPostRow(post)).toBeUndefined();
});

test("a report offers a block, which hides only the author's anonymous posts", async ({
  author,
  openPhone,
}) => {
  const namedPost = await publishPost(author, "Named.", { anonymous: false });
  const otherPost = await publishPost(author, "Also anonymous.");
  const post = await publishPost(author, "Unkind.");
  const page = await openPhone(await createMember(), "/community");
  await button(await scrollToCard(page, post.text), "Report or block").click();
  await getDialogButton(page, "Report").click();
  await page.getByRole("radio", { name: "Unkind or abusive" }).click();
  await getDialogButton(page, "Send report").click();
  await getDialogButton(page, "Block author").click();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(getCard(page, post.text)).toHaveCount(0);
  await expect(getCard(page, otherPost.text)).toHaveCount(0);
  await expect(await scrollToCard(page, namedPost.text)).toContainText("Harbour");
  expect(await query("select reason from reports where post_id = $1", [post.id])).toEqual([
    { reason: "abuse" },
  ]);
});

test("lifting a block restores the author's posts", async ({ author, openPhone }) => {
  const post = await publishPost(author, "Blocked for a while.");
  const reader = await createMember();
  await reader.call("POST", `/posts/${post.id}/block`);
  const page = await openPhone(reader, "/settings/blocked");
  await button(getCard(page, post.text), "Unblock").click();
  await expect(shown(page, "Nobody is blocked")).toBeVisible();

  await button(page, "Back").click();
  await tab(page, "Community").click();
  await expect(await scrollToCard(page, post.text)).toBeVisible();
});

test("the feed stays virtualised through 1,000 posts", async ({ author, openPhone }) => {
  await insertPublishedPosts(author, { label: "Archived", rowCount: 1000 });
  const page = await openPhone(author, "/community");
  await scrollToLastCard(page, "Archived 1000.");
  expect(await page.getByRole("article").count()).toBeLessThan(40);
});

test("accessibility of the feed, a thread and a report", async ({ author, openPhone }) => {
  const post = await publishPost(author, "Day 9. I drove to work with the window shut.");
  const reply = await publishPost(author, "Keep going.", { anonymous: false, parentId: post.id });
  const page = await openPhone(await createMember(), "/community");
  await page.getByRole("article").first().waitFor();
  await auditScreen(page, "feed");

  await (await scrollToCard(page, post.text)).getByRole("link").click();
  await getCard(page, reply.text).waitFor();
  await auditScreen(page, "thread");

  await button(getCard(page, reply.text), "Report or block").click();
  await getDialogButton(page, "Report").click();
  await auditScreen(page, "report");
});

test("accessibility of My posts, the rules and the composer", async ({ author, openPhone }) => {
  await submitDecision(
    await submitPost(author, "Find me at the bakery."),
    "reject",
    "It has personal details.",
  );
  await publishPost(author, "One month today.", { anonymous: false });
  await submitPost(author, "Food tastes of something again.");
  const page = await openPhone(author, "/community?tab=mine");
  await shown(page, "Not published").waitFor();
  await auditScreen(page, "my-posts");

  await button(page, "Share").click();
  await shown(page, "support@leeward.test").waitFor();
  await auditScreen(page, "community-rules");

  await button(page, "I agree").click();
  await page.getByLabel("Your words").waitFor();
  await auditScreen(page, "composer");
});

test("accessibility of blocked authors", async ({ author, openPhone }) => {
  const post = await publishPost(author, "Patches did nothing for me.");
  const reader = await createMember();
  await reader.call("POST", `/posts/${post.id}/block`);
  const page = await openPhone(reader, "/settings/blocked");
  await getCard(page, post.text).waitFor();
  await auditScreen(page, "blocked");
});

/** Dates the rows a year back, so that they sort after other tests' posts. */
function insertPublishedPosts(author, { label, rowCount }) {
  return query(
    `insert into posts (id, author_id, author_name, anonymous, is_reply, status, text, created_at, published_at)
     select gen_random_uuid(), $1, 'Anonymous', true, false, 'approved', $2 || ' ' || n || '.', instant, instant
     from generate_series(1, $3::int) n,
       lateral (select now() - interval '1 year' - n * interval '1 minute' as instant) times`,
    [author.id, label, rowCount],
  );
}
