import { randomUUID } from "node:crypto";
import { auditScreen } from "./support/accessibility.js";
import { getDate, getTimestamp, saveCheckIn, selectScore } from "./support/ritual.js";
import { button, cutServer, expect, shown, test } from "./support/test.js";
import { createMember, daysAgo, openAppAsUser } from "./support/users.js";

function openRitual(page, user) {
  return openAppAsUser(page, user, "/ritual");
}

async function fetchRituals(user) {
  return (await user.call("GET", "/rituals")).items;
}

/** A member who checked in and read a lesson on each of the three days before today. */
async function createMemberWithStreak() {
  const user = await createMember();
  for (const [index, lessonId] of ["lesson-01", "lesson-02", "lesson-03"].entries()) {
    const date = getDate(index - 3);
    await user.call("POST", "/rituals", { craving: 3, date, id: randomUUID(), lessonId, mood: 3 });
  }
  return user;
}

test("acceptance 10", async ({ page }) => {
  await page.clock.install({ time: getTimestamp(-4, "12:00") });
  await openRitual(page, await createMember({ quitAt: daysAgo(10) }));
  await saveCheckIn(page);
  await expect(shown(page, "1-day streak")).toBeVisible();

  await page.clock.fastForward("24:00:00");
  await saveCheckIn(page);
  await expect(shown(page, "2-day streak")).toBeVisible();

  await page.clock.fastForward("24:00:00");
  await button(page, "Save check-in").waitFor();
  await expect(shown(page, "2-day streak")).toBeVisible();

  await page.clock.fastForward("24:00:00");
  await expect(shown(page, "0-day streak")).toBeVisible();
});

test("a check-in made offline survives a restart and reaches the server once", async ({ page }) => {
  const user = await createMember();
  await page.clock.install({ time: getTimestamp(-1, "23:58") });
  await openRitual(page, user);
  const restoreServer = await cutServer(page);
  await saveCheckIn(page, { craving: 1, mood: 3 });

  await page.clock.fastForward("07:02:00");
  await page.reload();
  await expect(shown(page, "1-day streak")).toBeVisible();
  expect(await fetchRituals(user)).toEqual([]);

  await restoreServer();
  await expect
    .poll(() => fetchRituals(user))
    .toMatchObject([{ craving: 1, date: getDate(-1), mood: 3 }]);
});

test("the ritual resets at midnight while the app is open", async ({ page }) => {
  await page.clock.install({ time: getTimestamp(-1, "21:00") });
  await openRitual(page, await createMember());
  await button(page, "I commit").click();
  await saveCheckIn(page);

  await page.clock.fastForward("03:00:00");

  await expect(button(page, "I commit")).toBeVisible();
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
  await expect(shown(page, "1-day streak")).toBeVisible();
});

test("the ritual can be completed offline before the quit date", async ({ page }) => {
  await openRitual(page, await createMember({ quitAt: getTimestamp(5, "00:00") }));
  await cutServer(page);
  await expect(shown(page, "one step to get ready")).toBeVisible();

  await button(page, "I commit").click();
  await saveCheckIn(page);
  await button(page, /^One day is the right size/).click();
  await button(page, "Finish lesson").click();
  await button(page, /Lesson 1 · Read today/).waitFor();
  await button(page, "Back").click();

  await expect(button(page, /^Today's ritual 3 of 3 done/)).toBeVisible();
});

test("an updated check-in merges into the day's row", async ({ page }) => {
  const user = await createMember();
  await openRitual(page, user);
  await button(page, "I commit").click();
  await saveCheckIn(page, { craving: 2, mood: 2 });

  await saveCheckIn(page, { craving: 2, mood: 5 });

  await expect
    .poll(() => fetchRituals(user))
    .toMatchObject([{ committed: true, craving: 2, mood: 5 }]);
});

test("an incomplete check-in names the missing answer", async ({ page }) => {
  await openRitual(page, await createMember());
  await selectScore(page, "mood", 4);

  await button(page, "Save check-in").click();

  await expect(page.getByRole("alert")).toHaveText("Choose a number for your cravings.");
});

test("a storage error is displayed and preserves the selected scores", async ({ page }) => {
  await openRitual(page, await createMember());
  await selectScore(page, "mood", 4);
  await selectScore(page, "cravings", 2);
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new Error("Storage quota exceeded");
    };
  });

  await button(page, "Save check-in").click();

  await expect(page.getByRole("alert")).toContainText("couldn't be saved on this phone");
  await expect(page.getByRole("radio", { checked: true })).toHaveText(["4", "2"]);
});

test("an unknown lesson id links to the ritual", async ({ page }) => {
  await openAppAsUser(page, await createMember(), "/lessons/lesson-99");

  await button(page, "Open today's ritual").click();

  await expect(button(page, "Save check-in")).toBeVisible();
});

test("accessibility of the ritual after a hard day's check-in", async ({ page }) => {
  await openRitual(page, await createMemberWithStreak());
  await saveCheckIn(page, { craving: 5, mood: 2 });
  await expect(button(page, "Breathe with me")).toBeVisible();
  await expect(page.getByRole("img", { name: /last seven days: (\w+, ){3}\w+$/ })).toBeVisible();
  await auditScreen(page, "ritual");
});

test("accessibility of a lesson", async ({ page }) => {
  await openRitual(page, await createMemberWithStreak());
  await button(page, /^Riding the wave Lesson 4/).click();
  await button(page, "Finish lesson").waitFor();
  await auditScreen(page, "lesson");
});

test("accessibility of the lesson library", async ({ page }) => {
  await openRitual(page, await createMemberWithStreak());
  await button(page, /^Your lessons 3 of 28 read/).click();
  await button(page, /^The shape of withdrawal/).waitFor();
  await auditScreen(page, "library");
});
