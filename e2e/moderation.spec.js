import { auditScreen } from "./support/accessibility.js";
import {
  composeFirstPost,
  createModerator,
  getCard,
  getDialogButton,
  publishPost,
  readPostRow,
  reportPost,
  scrollToCard,
  scrollToLastCard,
  submitPost,
  test,
} from "./support/community.js";
import { button, expect, shown, tab } from "./support/test.js";
import { query } from "./support/users.js";

test("the console is closed to a member", async ({ author, openPhone }) => {
  const page = await openPhone(author, "/moderation");
  await expect(shown(page, "For moderators only")).toBeVisible();
  await expect(page.getByRole("article")).toHaveCount(0);
});

test("a rejection needs a reason, which its author sees", async ({ author, openPhone }) => {
  const post = await submitPost(author, "Buy my gum.");
  const page = await openPhone(await createModerator(), "/moderation");
  await button(await scrollToCard(page, post.text), "Reject").click();
  await getDialogButton(page, "Reject").click();
  await expect(page.getByRole("alert")).toHaveText("Write a few words first.");
  await page.getByRole("radio", { name: "Selling" }).click();
  await getDialogButton(page, "Reject").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  const card = getCard(await openPhone(author, "/community?tab=mine"), post.text);
  await expect(card).toContainText("Not published");
  await expect(card).toContainText("Reason: It advertises or offers something.");
});

test("the second of two moderators is told of the conflict and changes nothing", async ({
  author,
  openPhone,
}) => {
  const post = await submitPost(author, "A borderline post.");
  const firstPage = await openPhone(await createModerator(), "/moderation");
  const secondPage = await openPhone(await createModerator(), "/moderation");
  const staleCard = await scrollToCard(secondPage, post.text);
  await button(await scrollToCard(firstPage, post.text), "Approve").click();
  await expect(getCard(firstPage, post.text)).toHaveCount(0);

  await button(staleCard, "Reject").click();
  await secondPage.getByRole("radio", { name: "Unkind" }).click();
  await getDialogButton(secondPage, "Reject").click();
  await expect(secondPage.getByRole("alert")).toContainText("nothing was done");
  await expect(staleCard).toHaveCount(0);
  expect(await readPostRow(post)).toMatchObject({ status: "approved" });
});

test("a removal's typed reason survives closing the dialog", async ({ author, openPhone }) => {
  const post = await publishPost(author, "Herbal drops, half price.");
  await Promise.all(["spam", "spam", "abuse"].map((reason) => reportPost(post, reason)));
  const page = await openPhone(await createModerator(), "/moderation");
  const card = await scrollToCard(page, post.text);
  await expect(card).toContainText("Hidden by reports");
  await button(card, "Remove").click();
  await page.getByLabel("Reason, shown to the author").fill("No adverts, please.");
  await getDialogButton(page, "Close").click();
  await button(card, "Remove").click();
  await getDialogButton(page, "Remove").click();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await readPostRow(post)).toMatchObject({
    reject_reason: "No adverts, please.",
    status: "removed",
  });
});

test("dismissing a post's reports leaves it published", async ({ author, openPhone }) => {
  const post = await publishPost(author, "Tea helped me.");
  await reportPost(post, "spam");
  const page = await openPhone(await createModerator(), "/moderation");
  await tab(page, /^Reported · [1-9]/).click();
  const card = await scrollToCard(page, post.text);
  await expect(card).toContainText("Spam or selling · 1");
  await button(card, "Dismiss reports").click();

  await expect(card).toHaveCount(0);
  expect(await readPostRow(post)).toMatchObject({ status: "approved" });
});

test("a barred author can post again only after the bar is lifted", async ({
  author,
  openPhone,
}) => {
  const post = await submitPost(author, "Insults, again.");
  const page = await openPhone(await createModerator(), "/moderation");
  await button(await scrollToCard(page, post.text), "Bar author").click();
  await getDialogButton(page, "Bar author").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  const authorPage = await openPhone(author, "/community");
  await composeFirstPost(authorPage, "A kinder post.");
  await button(authorPage, "Send for review").click();
  await expect(authorPage.getByRole("alert")).toHaveText("This account can't post at the moment.");

  await tab(page, "Barred").click();
  await button(await scrollToCard(page, post.text), "Lift bar").click();
  await expect(getCard(page, post.text)).toHaveCount(0);
  await button(authorPage, "Send for review").click();
  await expect(getCard(authorPage, "A kinder post.")).toContainText("Pending review");
});

test("a double tap on Approve does not approve the next item", async ({ author, openPhone }) => {
  // The rows after the tapped one belong to this test too, so a regression cannot affect another.
  await insertPendingPosts(author, { label: "Tapped", rowCount: 12, startOffset: "1 day" });
  const page = await openPhone(await createModerator(), "/moderation");
  const tappedCard = await scrollToCard(page, "Tapped 1.");
  const nextButton = button(await scrollToCard(page, "Tapped 2."), "Approve");
  // The page's clock advances 1 ms a poll, so both taps fall within the double-tap interval.
  await page.clock.pauseAt(Date.now() + 60_000);
  await button(tappedCard, "Approve").click();
  await expect
    .poll(() => page.clock.runFor(1).then(() => tappedCard.count()), { intervals: [150] })
    .toBe(0);
  await nextButton.click({ force: true });
  await page.clock.resume();

  await expect(nextButton).toBeEnabled();
  const approvedRows = await query(
    "select text from posts where author_id = $1 and status = 'approved'",
    [author.id],
  );
  expect(approvedRows).toEqual([{ text: "Tapped 1." }]);
});

test("the console stays virtualised through 400 waiting items", async ({ author, openPhone }) => {
  await insertPendingPosts(author, { label: "Waiting", rowCount: 400, startOffset: "2 days" });
  const page = await openPhone(await createModerator(), "/moderation");
  await expect(tab(page, /^Pending · 4\d\d$/)).toBeVisible();
  const lastCard = await scrollToLastCard(page, "Waiting 400.");
  await button(lastCard, "Approve").click();

  await expect(lastCard).toHaveCount(0);
  await expect(getCard(page, "Waiting 399.")).toBeInViewport();
  expect(await page.getByRole("article").count()).toBeLessThan(40);
});

test("an at-risk reply shows its parent and comes before an older item", async ({
  author,
  openPhone,
}) => {
  const parent = await publishPost(author, "How is everyone?");
  const olderPost = await submitPost(author, "Doing fine.");
  const reply = await submitPost(author, "I want to die.", { parentId: parent.id });
  const page = await openPhone(await createModerator(), "/moderation");
  // Tall enough to render both cards at once.
  await page.setViewportSize({ height: 6000, width: 390 });

  const replyCard = getCard(page, reply.text);
  await expect(replyCard).toContainText("May be at risk");
  await expect(replyCard).toContainText(parent.text);
  const olderBox = await getCard(page, olderPost.text).boundingBox();
  expect((await replyCard.boundingBox()).y).toBeLessThan(olderBox.y);
});

test("accessibility of the moderation console", async ({ author, openPhone }) => {
  const post = await submitPost(author, "Day 9. I drove to work with the window shut.");
  const page = await openPhone(await createModerator(), "/moderation");
  await page.getByRole("article").first().waitFor();
  await auditScreen(page, "moderation");

  await button(await scrollToCard(page, post.text), "Reject").click();
  await auditScreen(page, "moderation-reason");
});

/** Dates the rows `startOffset` into the future, so that they sort after other tests' items. */
function insertPendingPosts(author, { label, rowCount, startOffset }) {
  return query(
    `insert into posts (id, author_id, author_name, anonymous, is_reply, text, created_at)
     select gen_random_uuid(), $1, 'Anonymous', true, false, $2 || ' ' || n || '.',
       now() + $3::interval + n * interval '1 second' from generate_series(1, $4::int) n`,
    [author.id, label, startOffset, rowCount],
  );
}
