import { auditScreen } from "./support/accessibility.js";
import { createSlips, insertHistory } from "./support/history.js";
import { button, cutServer, expect, shown, tab, test } from "./support/test.js";
import { createMember, daysAgo, openAppAsUser } from "./support/users.js";
import { randomUUID } from "node:crypto";

const PROGRESS_PATH = "/journey?view=progress";

function getMetric(page, name) {
  return page.getByRole("group", { name }).first();
}

async function deleteTodaysEntry(page, entryLabel) {
  const today = new Date().toLocaleDateString("en-US", {
    day: "numeric",
    month: "long",
    timeZone: "UTC",
  });
  await button(page, new RegExp(`${today},`)).click();
  await button(page, new RegExp(`^Delete: ${entryLabel},`)).click();
  await button(page, "Delete").click();
  await expect(shown(page, "Nothing was logged.")).toBeVisible();
  await button(page, "Close").click();
}

test("the longest run outlives a slip", async ({ page }) => {
  await openAppAsUser(page, await createMember({ quitAt: daysAgo(10) }), PROGRESS_PATH);
  await expect(getMetric(page, "Longest run: 10 days. That's the one you're on")).toBeVisible();

  await tab(page, "Today").click();
  await button(page, /^Had a slip/).click();
  await button(page, "Log slip").click();
  await button(page, "Done").click();
  await expect(page.getByRole("img", { name: /^0 days free/ })).toBeVisible();

  await tab(page, "Journey").click();
  await expect(getMetric(page, "Longest run: 10 days. It ran until")).toBeVisible();
  await expect(getMetric(page, "10 days free in all")).toBeVisible();
});

test("a slip deleted from the calendar offline restores the run and syncs later", async ({
  page,
}) => {
  const user = await createMember();
  await createSlips(user, [0]);
  const restoreServer = await cutServer(page);
  await openAppAsUser(page, user, PROGRESS_PATH);
  await deleteTodaysEntry(page, "Slip");
  await expect(getMetric(page, "3 days. That's the one you're on")).toBeVisible();

  await restoreServer();
  await expect
    .poll(async () => (await user.call("GET", "/slips")).items.filter((slip) => !slip.deletedAt))
    .toEqual([]);
});

test("a check-in deleted from the calendar no longer counts towards the best streak", async ({
  page,
}) => {
  const user = await createMember();
  const date = daysAgo(0).slice(0, 10);
  await user.call("POST", "/rituals", { craving: 2, date, id: randomUUID(), mood: 4 });
  await openAppAsUser(page, user, PROGRESS_PATH);
  await expect(getMetric(page, "1 best streak")).toBeVisible();
  await deleteTodaysEntry(page, "Check-in");
  await expect(getMetric(page, "0 best streak")).toBeVisible();
});

test("a craving deleted from the calendar is no longer counted", async ({ page }) => {
  const user = await createMember();
  const startedAt = daysAgo(0);
  await user.call("POST", "/crisis-sessions", {
    endedAt: startedAt,
    id: randomUUID(),
    outcome: "resisted",
    startedAt,
    stepsReached: 1,
  });
  await openAppAsUser(page, user, PROGRESS_PATH);
  await expect(getMetric(page, "1 craving passed")).toBeVisible();
  await deleteTodaysEntry(page, "Craving passed");
  await expect(getMetric(page, "0 cravings passed")).toBeVisible();
});

test("after ten slips a savings goal has no date and offers a new quit date", async ({ page }) => {
  const user = await createMember();
  await user.call("PUT", "/plan", { goal: { name: "A bicycle", price: 400 } });
  await createSlips(user, Array(10).fill(1));
  await openAppAsUser(page, user, PROGRESS_PATH);
  await expect(button(page, "A bicycle $0.00 of $400.00")).toBeVisible();
  await expect(shown(page, "At this pace")).toBeHidden();
  await expect(button(page, "Choose a new quit date")).toBeVisible();
});

test("the hardest time of day links to the heads-up reminder", async ({ page }) => {
  const user = await createMember({ quitAt: daysAgo(31) });
  await insertHistory(user, 30);
  await openAppAsUser(page, user, PROGRESS_PATH);
  await button(page, /^A heads-up before 6:00\sPM/).click();
  await expect(page).toHaveURL("/settings/notifications");
});

test("accessibility of Progress and a day's entries, with five years of history", async ({
  page,
}) => {
  const user = await createMember({ quitAt: daysAgo(1826) });
  await insertHistory(user, 1825);
  await openAppAsUser(page, user, PROGRESS_PATH);
  await expect(getMetric(page, "1,825 best streak")).toBeVisible();
  await page.getByRole("radio", { name: "All time" }).click();
  await expect(shown(page, "Cravings have eased, and your mood has lifted.")).toBeVisible();
  await auditScreen(page, "journey-progress");
  await button(page, "Previous month").click();
  await button(page, / 15, Free day, Check-in$/).click();
  await auditScreen(page, "journey-day");
});
