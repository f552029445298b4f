import { auditScreen } from "./support/accessibility.js";
import { SERVER_URL } from "./support/addresses.js";
import { answerQuestions, askForCode, reachPaywall } from "./support/firstRun.js";
import { getTimestamp } from "./support/ritual.js";
import { button, expect, shown, test } from "./support/test.js";
import { ANSWERS, codeSentTo, freshAddress, userAt } from "./support/users.js";

async function syncedBy(email) {
  return (await userAt(email)).call("GET", "/sync");
}

test("acceptance 1", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  const email = freshAddress();
  await reachPaywall(page, email);
  await button(page, "Subscribe").click();
  await page.getByRole("radio", { name: "Today" }).click();
  const clickTime = Date.now();
  await button(page, "Begin").click();

  await expect(page.getByRole("img", { name: "0 days free" })).toBeVisible();
  await expect(button(page, "$0.00 saved")).toBeVisible();
  await expect(shown(page, /^0 min ([2-9]|\d\d) s$/)).toBeVisible();

  const { profile, testResults } = await syncedBy(email);
  expect(Math.abs(Date.parse(profile.quitAt) - clickTime)).toBeLessThan(60_000);
  expect(profile).toMatchObject({ costPerDay: 1.5, dailyUnits: 4, products: ["cigarette"] });
  expect(testResults).toMatchObject([
    { aiSummary: expect.any(String), band: "moderate", score: 41 },
  ]);
});

test("the test follows the product, goes back, and survives a restart", async ({ page }) => {
  await page.goto("/");
  await button(page, "Start").click();
  await answerQuestions(page, { last: 3, product: "Vaping" });
  await expect(shown(page, "4 of 12")).toBeVisible();
  await page.goto("/");
  await button(page, "Start").click();
  await expect(shown(page, "4 of 12")).toBeVisible();

  await button(page, "Back").click();
  await expect(page.getByRole("heading")).toHaveText("How soon after waking do you first vape?");
  await expect(page.getByRole("radio", { name: "6 to 30 minutes" })).toBeChecked();
});

for (const [failure, handleRoute] of Object.entries({
  "is down": (route) => route.abort(),
  "makes no sense": (route) => route.fulfill({ json: { summary: "", triggers: [{ name: "x" }] } }),
  "takes over 8 seconds": (route) => route.request().frame().page().clock.fastForward(8000),
})) {
  test(`the local chart is shown when the model ${failure}`, async ({ page }) => {
    await page.clock.install();
    await page.route(`${SERVER_URL}/test-results/chart`, handleRoute);
    await page.addInitScript((answers) => {
      const draft = JSON.stringify({ value: { answers, chart: null }, version: 1 });
      localStorage.setItem("leeward:guest:local.testDraft", draft);
    }, ANSWERS);
    await page.goto("/result");
    await expect(page.getByRole("img", { name: "strongest first: Stress 95%" })).toBeVisible();
    await expect(shown(page, "From your answers")).toBeVisible();
    await expect(shown(page, /\bAI\b/)).toHaveCount(0);
  });
}

test("a German phone picks a later day and types its cost with a comma", async ({ newPhone }) => {
  const page = await newPhone({ locale: "de-DE", timezoneId: "Europe/Berlin" });
  await page.clock.install({ time: getTimestamp(-1, "12:00") });
  const email = freshAddress();
  await reachPaywall(page, email);
  await button(page, "Subscribe").click();
  await page.getByRole("radio", { name: "A later day" }).click();
  await button(page, /^Currency/).click();
  await page.getByLabel("Search by name or code").fill(" euro");
  await page.getByRole("radio", { name: "EUR" }).click();

  await page.getByLabel("Cost per day").fill("8,5,0");
  await button(page, "Begin").click();
  await expect(shown(page, "Enter an amount, such as 8,50.")).toBeVisible();
  await page.getByLabel("Cost per day").fill("8,50");
  await button(page, "Begin").click();
  await expect(page.getByRole("img", { name: /days? to go/ })).toBeVisible();

  await expect.poll(async () => (await syncedBy(email)).profile.costPerDay).toBe(8.5);
  const quitAt = new Date((await syncedBy(email)).profile.quitAt);
  expect(quitAt.toLocaleTimeString("de-DE", { timeZone: "Europe/Berlin" })).toBe("00:00:00");
  await page.clock.setFixedTime(quitAt.getTime() + 72 * 3_600_000);
  await expect(button(page, /^25,50\s€ saved$/)).toBeVisible();
});

test("accessibility of the first run", async ({ page }) => {
  const email = freshAddress();
  await page.goto("/");
  await button(page, "Start").waitFor();
  await auditScreen(page, "welcome");
  await button(page, "Start").click();
  await answerQuestions(page, { last: 3 });
  await shown(page, "4 of 12").waitFor();
  await button(page, "Back").click();
  await auditScreen(page, "test");
  await answerQuestions(page, { first: 3 });
  await shown(page, "Charted by AI").waitFor();
  await auditScreen(page, "result");
  await button(page, "Save my plan").click();
  await button(page, "Send me a code").click();
  await auditScreen(page, "sign-in");
  await askForCode(page, email);
  await auditScreen(page, "code");
  await page.getByLabel("Sign-in code").fill(await codeSentTo(email));
  await button(page, "Subscribe").waitFor();
  await auditScreen(page, "paywall");
  await button(page, "Subscribe").click();
  await page.getByRole("radio", { name: "A later day" }).click();
  await auditScreen(page, "quit-date");
  await button(page, /^Currency/).click();
  await auditScreen(page, "currency");
});
