import { auditScreen } from "./support/accessibility.js";
import { answerQuestions, signInAgain } from "./support/firstRun.js";
import { button, cutServer, expect, shown, tab, test } from "./support/test.js";
import { createMember, daysAgo, openAppAsUser } from "./support/users.js";

const PLAN_PATH = "/journey?view=plan";

test("plan and history reach a second phone", async ({ newPhone, page }) => {
  const user = await createMember({ quitAt: daysAgo(10) });
  const now = Date.now();
  await page.clock.setFixedTime(now);
  const restoreServer = await cutServer(page);
  await openAppAsUser(page, user, PLAN_PATH);

  await button(page, /^Choose your reasons/).click();
  await page.getByRole("checkbox", { name: "To be fitter" }).click();
  await page.getByLabel("In your own words").fill("  To sing again ");
  await button(page, "Save").click();
  await button(page, /^If I feel stressed/).click();
  await page.getByRole("textbox").fill("water the plants");
  await button(page, "Save").click();
  await tab(page, "Progress").click();
  await button(page, /^Save for something/).click();
  await page.getByLabel("What are you saving for?").fill("A piano");
  await page.getByLabel("Price in USD").fill("1 250,50");
  await button(page, "Save").click();
  await tab(page, "Today").click();
  await button(page, /^Had a slip/).click();
  await button(page, "Log slip").click();
  await restoreServer();
  // The outbox sends in order, so the plan has arrived once the slip has.
  await expect.poll(async () => (await user.call("GET", "/slips")).items).toHaveLength(1);

  const secondPage = await newPhone();
  await secondPage.clock.setFixedTime(now);
  await secondPage.goto("/");
  await signInAgain(secondPage, user.email);
  await tab(secondPage, "Journey").click();
  await tab(secondPage, "Plan").click();
  await expect(shown(secondPage, /^To (sing again|be fitter)$/)).toHaveCount(2);
  await expect(
    button(secondPage, "If I feel stressed, then I will water the plants"),
  ).toBeVisible();
  await tab(secondPage, "Progress").click();
  await expect(secondPage.getByRole("group", { name: "10 days. It ran until" })).toBeVisible();
  await expect(button(secondPage, "A piano $108.00 of $1,250.50")).toBeVisible();
});

test("retaking the test shows the change in score", async ({ page }) => {
  const user = await createMember();
  await openAppAsUser(page, user, PLAN_PATH);
  await button(page, "Retake the test").click();
  await answerQuestions(page);
  await button(page, "Update my plan").click();

  await expect.poll(async () => (await user.call("GET", "/sync")).testResults).toHaveLength(2);
  const { testResults } = await user.call("GET", "/sync");
  const [previous, latest] = testResults.toSorted((first, second) =>
    first.createdAt.localeCompare(second.createdAt),
  );
  await expect(
    shown(page, `Down ${previous.score - latest.score} points from ${previous.score}`),
  ).toBeVisible();
});

test("leaving an editor with unsaved text asks for confirmation", async ({ page }) => {
  await openAppAsUser(page, await createMember(), PLAN_PATH);
  await button(page, "Boredom").click();
  await page.getByRole("textbox").fill("call my sister");
  await button(page, "Back").click();
  await button(page, "Keep editing").click();
  await expect(page.getByRole("textbox")).toHaveValue("call my sister");
  await button(page, "Back").click();
  await button(page, /^Discard/).click();
  await expect(button(page, "Boredom")).toBeVisible();
});

test("removing an if-then plan restores the suggestion", async ({ page }) => {
  const user = await createMember();
  await user.call("PUT", "/plan", { ifThen: { stress: "water the plants" } });
  await openAppAsUser(page, user, PLAN_PATH);
  await button(page, /water the plants/).click();
  await button(page, "Remove plan").click();
  await button(page.getByRole("dialog"), "Remove plan").click();
  await expect(button(page, /^If I feel stressed.* slow breaths Suggested$/)).toBeVisible();
});

test("an eleventh reason is rejected and stays in its field", async ({ page }) => {
  const user = await createMember();
  await user.call("PUT", "/plan", {
    reasons: Array.from({ length: 10 }, (_, index) => `Reason ${index}`),
  });
  await openAppAsUser(page, user, "/plan/reasons");
  await page.getByLabel("In your own words").fill("To sing again");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toContainText("You can keep 10 reasons.");
  await expect(page.getByLabel("In your own words")).toHaveValue("To sing again");
});

test("a savings goal needs a name and a price above zero", async ({ page }) => {
  await openAppAsUser(page, await createMember(), "/plan/savings-goal");
  await page.getByLabel("Price in USD").fill("0");
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText([
    "Write a few words first.",
    "Enter an amount above zero.",
  ]);
});

test("accessibility of Plan and its editors", async ({ page }) => {
  await openAppAsUser(page, await createMember({ quitAt: daysAgo(-5) }), PLAN_PATH);
  await expect(page.getByRole("checkbox")).toHaveCount(5);
  await auditScreen(page, "journey-plan");
  for (const [view, link, name] of [
    ["Plan", /^Choose your reasons/, "plan-reasons"],
    ["Plan", /^If I feel stressed/, "plan-if-then"],
    ["Progress", /^Save for something/, "plan-savings-goal"],
  ]) {
    await tab(page, view).click();
    await button(page, link).click();
    await expect(button(page, "Save")).toBeVisible();
    await auditScreen(page, name);
    await button(page, "Back").click();
  }
});
