import { auditScreen } from "./support/accessibility.js";
import {
  coachSaid,
  composer,
  seedChat,
  send,
  spendAllowance,
  startServerWithModelDown,
  tapSocket,
  youSaid,
} from "./support/coach.js";
import { button, cutServer, expect, shown, tab, test } from "./support/test.js";
import { createMember, expireSubscription, openAs } from "./support/users.js";

const URGE_ENDING = /Where do you feel it most\?$/;

function firstLineOnCard(page) {
  return page.getByRole("group", { name: "Helplines" }).getByRole("button").first();
}

test("acceptance 9", async ({ page }) => {
  const user = await createMember();
  await openAs(page, user);
  await tab(page, "Coach").waitFor();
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
  await openAs(page, user, "/coach");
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
  await openAs(page, user, "/coach");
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
  await openAs(page, user);
  await tab(page, "Coach").waitFor();
  socket.unreachable = true;
  const restore = await cutServer(page);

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
  await restore();
  await expect(coachSaid(page, /emergency number/)).toBeVisible();
  await expect(shown(page, "You're offline")).toHaveCount(0);
  expect((await user.call("GET", "/coach/messages")).items).toHaveLength(2);
});

test("with the model down, a message is kept and the card still shows", async ({ page }) => {
  const { model, stop } = await startServerWithModelDown(page);
  await openAs(page, await createMember(), "/coach");

  await send(page, "I have a craving");
  await expect(shown(page, "Your coach couldn't answer just now")).toBeVisible();
  await send(page, "ich will nicht mehr leben");
  await expect(coachSaid(page, /crisis line/)).toBeVisible();
  await expect(firstLineOnCard(page)).toHaveAccessibleName(/988$/);

  model.down = false;
  await page.reload();
  await button(page, "Send again").click();
  await expect(coachSaid(page, URGE_ENDING)).toBeInViewport();
  await stop();
});

test("a dropped reply is kept as interrupted, and asking again counts once", async ({ page }) => {
  const user = await createMember();
  const socket = await tapSocket(page);
  await openAs(page, user, "/coach");

  socket.dropAfter = " out.";
  await send(page, "I have a craving");
  await expect(shown(page, "This reply was interrupted")).toBeVisible();
  await expect(coachSaid(page, /Let's ride this one out\./)).toBeVisible();

  await button(page, "Ask again").click();
  await expect(coachSaid(page, URGE_ENDING)).toBeVisible();
  await expect(page.getByRole("article")).toHaveCount(2);
  await expect(shown(page, "This reply was interrupted")).toHaveCount(0);
  expect((await user.call("GET", "/coach/messages")).remaining).toBe(49);
});

test("a long chat opens at its end and pages back through recycled rows", async ({ page }) => {
  const user = await createMember();
  await seedChat(user, 70);
  await openAs(page, user, "/coach");
  await expect(coachSaid(page, /Answer 70$/)).toBeInViewport();

  await page.getByRole("region", { name: "Chat with your coach" }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, -4000);
    await expect(youSaid(page, /Question 1$/)).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
  expect(await page.getByRole("article").count()).toBeLessThan(60);

  await send(page, "Something about tonight scares me");
  await expect(coachSaid(page, /Are you safe right now\?$/)).toBeVisible();
  await expect(firstLineOnCard(page)).toBeInViewport();
});
