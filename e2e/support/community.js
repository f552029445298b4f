import { randomUUID } from "node:crypto";
import { test as base, button, expect } from "./test.js";
import { createMember, freshAddress, openAppAsUser, query, userAt } from "./users.js";

// The feed and the moderation queue also hold the sample posts. Each test finds its own posts by
// their unique text, and deletes them when it ends.
export const test = base.extend({
  /** A member named Harbour. Their posts, and the reports, blocks and bars on them, are deleted with them. */
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
  async author({}, provide) {
    const author = await createMember({ displayName: "Harbour" });
    await provide(author);
    await author.call("DELETE", "/account");
  },

  /** `openPhone(user, path)` gives a page in a browser context of its own, signed in as `user`. */
  async openPhone({ newPhone }, provide) {
    await provide(async (user, path) => {
      const page = await newPhone();
      await openAppAsUser(page, user, path);
      return page;
    });
  },
});

/** A new staff account with no subscription. */
export async function createModerator() {
  const user = await userAt(freshAddress());
  await query("update users set staff = true where id = $1", [user.id]);
  return user;
}

export function createUniqueText(text) {
  return `${text} ${randomUUID().slice(0, 8)}`;
}

/** Submits a post by API. The returned post's `text` is `text` with a unique suffix. */
export function submitPost(author, text, fields) {
  return author.call("POST", "/posts", {
    id: randomUUID(),
    text: createUniqueText(text),
    ...fields,
  });
}

export async function publishPost(author, text, fields) {
  const post = await submitPost(author, text, fields);
  await submitDecision(post, "approve");
  return post;
}

export async function submitDecision(post, decision, reason) {
  const moderator = await createModerator();
  const { version } = await readPostRow(post);
  await moderator.call("POST", "/mod/queue", { decision, postId: post.id, reason, version });
}

export async function reportPost(post, reason) {
  const reporter = await createMember();
  await reporter.call("POST", `/posts/${post.id}/report`, { reason });
}

export async function readPostRow(post) {
  const [row] = await query("select * from posts where id = $1", [post.id]);
  return row;
}

export function getCard(page, text) {
  return page.getByRole("article").filter({ hasText: text });
}

export function getDialogButton(page, name) {
  return button(page.getByRole("dialog"), name);
}

/** Scrolls down one window of rendered cards at a time, until the card with `text` is rendered. */
export function scrollToCard(page, text) {
  return scrollUntilRendered(page, text, () =>
    page.getByRole("article").evaluateAll((cards, cardText) => {
      if (cards.some((card) => card.textContent.includes(cardText))) return;
      // Rows are recycled, so DOM order is not visual order.
      cards.sort(
        (first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y,
      );
      cards.at(-1)?.scrollIntoView();
    }, text),
  );
}

/** Jumps to the end of each page as it loads, until the card with `text` is rendered. */
export async function scrollToLastCard(page, text) {
  await page.mouse.move(200, 400);
  return scrollUntilRendered(page, text, () => page.mouse.wheel(0, 20_000));
}

/** Opens the composer with the button `buttonName`, accepts the rules and types `text`. */
export async function composeFirstPost(page, text, buttonName = "Share") {
  await button(page, buttonName).click();
  await button(page, "I agree").click();
  await page.getByLabel("Your words").fill(text);
}

async function scrollUntilRendered(page, text, scrollDown) {
  const card = getCard(page, text);
  await expect(async () => {
    await scrollDown();
    expect(await card.count()).toBe(1);
  }).toPass({ intervals: [20], timeout: 180_000 });
  return card;
}
