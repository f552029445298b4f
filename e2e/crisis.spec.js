import { auditScreen, doubleText } from "./support/accessibility.js";
import {
  advanceThroughSteps,
  closeCrisis,
  expectServerRows,
  expectStep,
  getHeading,
  startCrisis,
} from "./support/crisis.js";
import { button, expect, freezeTime, shown, test } from "./support/test.js";
import { createMember, daysAgo, expireSubscription, openAppAsUser } from "./support/users.js";

const SMALL_VIEWPORT = { height: 568, width: 320 };
const PLAN = {
  ifThen: { coffee: "drink it on the balcony" },
  reasons: ["To run with Mia", "To wake up without a cough"],
};

async function openCrisis(page, profile) {
  const user = await createMember(profile);
  await user.call("PUT", "/plan", PLAN);
  await openAppAsUser(page, user);
  await startCrisis(page);
  return user;
}

test("the plan appears in a crisis offline", async ({ context, page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await page.setViewportSize(SMALL_VIEWPORT);
  const user = await createMember();
  await user.call("PUT", "/plan", PLAN);
  await openAppAsUser(page, user);
  await context.setOffline(true);

  await startCrisis(page);
  await advanceThroughSteps(page, [3]);
  await expect(shown(page, "To run with Mia")).toBeInViewport();
  await page.getByRole("radio", { name: "Coffee or tea" }).click();

  await expect(
    shown(page, "If I'm having coffee or tea, then I will drink it on the balcony"),
  ).toBeInViewport({ ratio: 1 });
});

test("No saves the crisis as resisted, with its furthest step and trigger", async ({ page }) => {
  const user = await openCrisis(page);
  await advanceThroughSteps(page, [3]);
  await page.getByRole("radio", { name: "Stress" }).click();
  await advanceThroughSteps(page, [4, 5]);
  await button(page, "Previous step").click();
  await expectStep(page, 4);

  await closeCrisis(page, "No");

  await expect(getHeading(page, "You let it pass")).toBeVisible();
  await expectServerRows(user, "/crisis-sessions").toMatchObject([
    { outcome: "resisted", stepsReached: 5, trigger: "stress" },
  ]);
  await expectServerRows(user, "/slips").toEqual([]);
});

test("Yes offline sends exactly one slip, with its note, on reconnection", async ({
  context,
  page,
}) => {
  await freezeTime(page);
  const user = await openCrisis(page);
  await context.setOffline(true);
  await closeCrisis(page, "Yes");
  await page.getByRole("textbox", { name: "Note" }).fill("  After the meeting ");
  await button(page, "Done").click();
  await expect(button(page, "0 minutes")).toBeVisible();

  await context.setOffline(false);

  await expectServerRows(user, "/slips").toMatchObject([{ note: "After the meeting" }]);
  await expectServerRows(user, "/crisis-sessions").toMatchObject([{ outcome: "slipped" }]);
});

test("deleting the slip of a mistaken Yes restores the counters, also after sync", async ({
  page,
}) => {
  const quitAt = daysAgo(5);
  await freezeTime(page);
  const user = await openCrisis(page, { costPerDay: 60, quitAt });
  await closeCrisis(page, "Yes");
  await button(page, "Done").click();
  await expectServerRows(user, "/slips").toHaveLength(1);

  await button(page, /^Had a slip/).click();
  await button(page, /^Delete the slip/).click();
  await button(page, "Delete").click();
  await expectServerRows(user, "/slips").toEqual([]);
  await page.goto("/");

  await expect(page.getByRole("img", { name: "5 days free" })).toBeVisible();
  await expect(button(page, "$300.00 saved")).toBeVisible();
});

for (const { cause, expectedPath, revokeAccess } of [
  {
    cause: "a 401",
    expectedPath: "/sign-in",
    revokeAccess: (user) => user.call("POST", "/auth/sign-out"),
  },
  { cause: "an expiry", expectedPath: "/paywall", revokeAccess: expireSubscription },
]) {
  test(`${cause} leads to ${expectedPath} only after the crisis has ended`, async ({ page }) => {
    const user = await openCrisis(page);
    const syncResponse = page.waitForResponse(
      async (response) =>
        response.status() === 401 ||
        (response.url().includes("/sync") && (await response.text()).includes('"expired"')),
    );
    await revokeAccess(user);
    await advanceThroughSteps(page, [3]);
    await syncResponse;

    await advanceThroughSteps(page, [4, 5]);
    await closeCrisis(page, "No");
    await button(page, "Done").click();

    await expect(page).toHaveURL(expectedPath);
  });
}

test("accessibility of the crisis steps", async ({ page }) => {
  await openCrisis(page);
  await auditScreen(page, "crisis-breathing");
  await advanceThroughSteps(page, [3]);
  await page.getByRole("radio", { name: "Coffee or tea" }).click();
  await auditScreen(page, "crisis-distractions");
  await advanceThroughSteps(page, [4]);
  await auditScreen(page, "crisis-coach-step");
  await advanceThroughSteps(page, [5]);
  await auditScreen(page, "crisis-helplines");
});

test("accessibility of each kind of exercise", async ({ page }) => {
  await page.emulateMedia({ reducedMotion: "no-preference" });
  await openCrisis(page);
  await advanceThroughSteps(page, [3]);
  for (const [kind, title] of Object.entries({
    share: /^Text someone/,
    stepped: /^5-4-3-2-1/,
    timed: /^Ride the wave/,
  })) {
    await button(page, title).click();
    await auditScreen(page, `crisis-exercise-${kind}`);
    await button(page, "Try something else").click();
  }
});

test("accessibility of the closing question and its outcomes", async ({ page }) => {
  await openCrisis(page);
  await button(page, "Close").click();
  await auditScreen(page, "crisis-question");
  await button(page, "Yes").click();
  await getHeading(page, "You can start again right now").waitFor();
  await auditScreen(page, "crisis-slipped");
  await button(page, "Undo, it wasn't a slip").click();
  await getHeading(page, "You let it pass").waitFor();
  await auditScreen(page, "crisis-resisted");
});

test("accessibility at 200% text and 320 wide: Crisis, Yes and No are whole and apart", async ({
  page,
}) => {
  await page.setViewportSize(SMALL_VIEWPORT);
  await openAppAsUser(page, await createMember({ products: ["cigarette", "vape"] }));
  await doubleText(page);
  await expect(button(page, "Crisis support")).toBeInViewport({ ratio: 1 });

  await startCrisis(page);
  await button(page, "Close").click();

  await expect(button(page, "No")).toBeInViewport({ ratio: 1 });
  await expect(button(page, "Yes")).toBeInViewport({ ratio: 1 });
  const noBox = await button(page, "No").boundingBox();
  const yesBox = await button(page, "Yes").boundingBox();
  expect(yesBox.y - (noBox.y + noBox.height)).toBeGreaterThanOrEqual(8);
});
