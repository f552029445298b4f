import { auditScreen, doubleText } from "./support/accessibility.js";
import { SERVER_URL } from "./support/addresses.js";
import {
  coachSaid,
  composer,
  seedChat,
  send,
  spendAllowance,
  startCoachServer,
  tapSocket,
  youSaid,
} from "./support/coach.js";
import {
  advanceThroughSteps,
  closeCrisis,
  expectServerRows,
  expectStep,
  startCrisis,
} from "./support/crisis.js";
import { button, cutServer, expect, shown, tab, test } from "./support/test.js";
import { createMember, expireSubscription, openAppAsUser } from "./support/users.js";

const SMALL_VIEWPORT = { height: 568, width: 320 };
const URGE_ENDING = /Where do you feel it most\?$/;

function firstLineOnCard(page) {
  return page.getByRole("group", { name: "Helplines" }).getByRole("button").first();
}

async function scrollUpUntilVisible(page, locator) {
  await page.getByRole("region", { name: "Chat with your coach" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -20_000);
    await expect(locator).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
}

test("acceptance 9", async ({ page }) => {
  const user = await createMember();
  // A sync or a late prefetch would report the expiry before the Coach tab is opened.
  await page.route(`${SERVER_URL}/sync*`, (route) => route.abort());
  await Promise.all([
    page.waitForResponse(/\/coach\/messages/),
    page.waitForResponse(/\/posts/),
    openAppAsUser(page, user),
  ]);
  await expireSubscription(user);

  await tab(page, "Coach").click();
  await expect(button(page, "Subscribe")).toBeVisible();
  await expect(composer(page)).toHaveCount(0);

  await page.goto("/coach");
  await expect(button(page, "Subscribe")).toBeVisible();
  await page.getByRole("link", { name: "Helplines" }).or(button(page, "Helplines")).click();
  await expect(button(page, /^Call .*988$/)).toBeVisible();
});

test("accessibility of a first chat, which is answered, kept and cleared", async ({ page }) => {
  const user = await createMember();
  await openAppAsUser(page, user, "/coach");
  await expect(shown(page, "No person watches this chat")).toBeVisible();
  await auditScreen(page, "coach-empty");

  await button(page, "I have a craving right now").click();
  await send(page, "Coffee in ten minutes, <b>everyone</b> goes %{outside}");
  await expect(coachSaid(page, /coffee as one of your cues.* 3 days behind you/)).toBeInViewport();
  await auditScreen(page, "coach-chat");

  await composer(page).fill("Half a thought");
  await page.reload();
  await expect(composer(page)).toHaveValue("Half a thought");
  await expect(youSaid(page, "<b>everyone</b> goes %{outside}")).toBeVisible();
  await expect(coachSaid(page, URGE_ENDING)).toBeVisible();

  await button(page, "Chat options").click();
  await expect(shown(page, "48 of 50")).toBeVisible();
  await auditScreen(page, "coach-menu");
  await button(page, "Clear chat").click();
  const restore = await cutServer(page);
  await button(page, "Clear chat").click();
  await expect(shown(page, "Your chat wasn't cleared")).toBeVisible();
  await auditScreen(page, "coach-clear");

  await restore();
  await button(page, "Clear chat").click();
  await expect(button(page, "I had a slip")).toBeVisible();
  expect(await user.call("GET", "/coach/messages")).toMatchObject({ items: [], remaining: 48 });
});

test("accessibility over the cap, where the helpline card still shows", async ({ page }) => {
  const user = await createMember();
  await spendAllowance(user, 49);
  await openAppAsUser(page, user, "/coach");
  await expect(shown(page, "1 message left today")).toBeVisible();

  await send(page, "Hello");
  await expect(shown(page, "That's today's 50 messages")).toBeInViewport();
  await send(page, "One more thing");
  await expect(shown(page, "Not sent")).toBeVisible();
  await auditScreen(page, "coach-cap");
  await button(page, "Edit").click();
  await expect(composer(page)).toHaveValue("One more thing");

  await send(page, "I want to kill myself");
  await expect(coachSaid(page, /crisis line/)).toBeVisible();
  await page.reload();
  await expect(firstLineOnCard(page)).toHaveAccessibleName(/988$/);
  await expect(firstLineOnCard(page)).toBeInViewport();
  await auditScreen(page, "coach-card");
});

test("accessibility offline, where the card shows and a message waits", async ({ page }) => {
  const user = await createMember();
  const socket = await tapSocket(page);
  socket.unreachable = true;
  const restoreServer = await cutServer(page);
  await openAppAsUser(page, user);

  await tab(page, "Coach").click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await expect(button(page, "Try again")).toBeVisible();
  await auditScreen(page, "coach-offline");

  await send(page, "I have chest pain and can't breathe");
  await expect(firstLineOnCard(page)).toHaveAccessibleName(/911$/);
  await expect(firstLineOnCard(page)).toBeInViewport();
  await page.reload();
  await expect(shown(page, "Waiting for a connection")).toBeVisible();
  await auditScreen(page, "coach-offline-card");

  socket.unreachable = false;
  await restoreServer();
  await expect(coachSaid(page, /emergency number/)).toBeVisible();
  await expect(shown(page, "You're offline")).toHaveCount(0);
  expect((await user.call("GET", "/coach/messages")).items).toHaveLength(2);
});

test("with the model down, a message is kept and the card still shows", async ({ page }) => {
  const { model, stop } = await startCoachServer(page);
  model.isDown = true;
  await openAppAsUser(page, await createMember(), "/coach");

  await send(page, "I have a craving");
  await expect(shown(page, "Your coach couldn't answer just now")).toBeVisible();
  await send(page, "ich will nicht mehr leben");
  await expect(coachSaid(page, /crisis line/)).toBeVisible();
  await expect(firstLineOnCard(page)).toHaveAccessibleName(/988$/);

  model.isDown = false;
  await page.reload();
  await button(page, "Send again").click();
  await expect(coachSaid(page, URGE_ENDING)).toBeInViewport();
  await stop();
});

test("a dropped reply is kept as interrupted, and asking again counts once", async ({ page }) => {
  const user = await createMember();
  const socket = await tapSocket(page);
  const { model, stop } = await startCoachServer(page);
  await openAppAsUser(page, user, "/coach");

  model.stallAfter = " out.";
  socket.dropAfter = " out.";
  await send(page, "I have a craving");
  await expect(shown(page, "This reply was interrupted")).toBeVisible();
  await expect(coachSaid(page, /Let's ride this one out\./)).toBeVisible();

  await button(page, "Ask again").click();
  await expect(coachSaid(page, URGE_ENDING)).toBeVisible();
  await expect(page.getByRole("article")).toHaveCount(2);
  await expect(shown(page, "This reply was interrupted")).toHaveCount(0);
  expect((await user.call("GET", "/coach/messages")).remaining).toBe(49);
  await stop();
});

test("the crisis line is in view over the cap on a small phone", async ({ page }) => {
  const user = await createMember();
  await spendAllowance(user, 50);
  await page.setViewportSize(SMALL_VIEWPORT);
  await openAppAsUser(page, user, "/coach");

  await send(page, "I want to kill myself");
  await coachSaid(page, /crisis line/).waitFor();

  await expect(firstLineOnCard(page)).toBeInViewport({ ratio: 1 });
  await doubleText(page);
  await expect(shown(page, "988 Suicide & Crisis Lifeline")).toBeInViewport({ ratio: 1 });
});

test("the helpline card stays in view when the viewport grows", async ({ page }) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openAppAsUser(page, await createMember(), "/coach");
  await send(page, "I want to kill myself");
  await coachSaid(page, /crisis line/).waitFor();
  await expect(firstLineOnCard(page)).toBeInViewport();

  await page.setViewportSize({ height: 1180, width: 820 });

  await expect(youSaid(page, "I want to kill myself")).toBeInViewport();
  await expect(button(page, /^All helplines/)).toBeInViewport();
});

test("a long chat opens at its end and pages back to its first message", async ({ page }) => {
  const user = await createMember();
  await seedChat(user, 70);
  await openAppAsUser(page, user, "/coach");
  await expect(coachSaid(page, /Answer 70$/)).toBeInViewport();

  await scrollUpUntilVisible(page, youSaid(page, /Question 1$/));
});

test("a chat of 1,000 messages mounts only the rows near the viewport", async ({ page }) => {
  const items = Array.from({ length: 1000 }, (_, index) => ({
    createdAt: new Date(Date.now() - index * 60_000).toISOString(),
    id: String(index),
    interrupted: false,
    role: index % 2 ? "user" : "coach",
    text: `Message ${1000 - index}`,
  }));
  await page.route(`${SERVER_URL}/coach/messages`, (route) =>
    route.fulfill({ json: { items, next: null, remaining: 50 } }),
  );
  await openAppAsUser(page, await createMember(), "/coach");

  await expect(coachSaid(page, /Message 1000$/)).toBeInViewport();
  expect(await page.getByRole("article").count()).toBeLessThan(60);
  await scrollUpUntilVisible(page, youSaid(page, /Message 1$/));
  expect(await page.getByRole("article").count()).toBeLessThan(60);
});

test("sending a message returns a scrolled chat to its end", async ({ page }) => {
  const user = await createMember();
  await seedChat(user, 20);
  await openAppAsUser(page, user, "/coach");
  await scrollUpUntilVisible(page, youSaid(page, /Question 1$/));

  await send(page, "I have a craving");

  await expect(coachSaid(page, URGE_ENDING)).toBeInViewport({ ratio: 1 });
});

test("crisis step 4 leads to the coach and back to the same crisis", async ({ page }) => {
  const user = await createMember();
  await openAppAsUser(page, user);
  await startCrisis(page);
  await advanceThroughSteps(page, [3, 4]);

  await button(page, "Talk to coach").click();
  await button(page, "I have a craving right now").click();
  await expect(coachSaid(page, URGE_ENDING)).toBeVisible();
  await button(page, "Back to crisis support").click();

  await expectStep(page, 4);
  await closeCrisis(page, "No");
  await expectServerRows(user, "/crisis-sessions").toMatchObject([
    { outcome: "resisted", stepsReached: 4 },
  ]);
});

test("accessibility of the coach inside a crisis", async ({ page }) => {
  await openAppAsUser(page, await createMember(), "/crisis-coach");
  await expect(button(page, "I'm tempted to have just one")).toBeVisible();
  await auditScreen(page, "coach-crisis");
});

test("an expired subscription in the crisis chat does not end the crisis", async ({ page }) => {
  const user = await createMember();
  await openAppAsUser(page, user);
  await startCrisis(page);
  await advanceThroughSteps(page, [3, 4]);
  await expireSubscription(user);

  await button(page, "Talk to coach").click();
  await expect(shown(page, "This needs a subscription")).toBeVisible();
  await button(page, "Back to crisis support").click();

  await expectStep(page, 4);
});

test("clearing the chat in Settings empties the open Coach tab", async ({ page }) => {
  const user = await createMember();
  await seedChat(user, 1);
  await openAppAsUser(page, user, "/coach");
  await coachSaid(page, "Answer 1").waitFor();

  await tab(page, "Settings").click();
  await shown(page, "Privacy and your data").click();
  await button(page, /^Clear coach chat/).click();
  await button(page, "Clear chat").click();
  await button(page, "Back").click();
  await tab(page, "Coach").click();

  await expect(button(page, "I had a slip")).toBeVisible();
  expect((await user.call("GET", "/coach/messages")).items).toEqual([]);
});
