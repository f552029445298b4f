import { button } from "./test.js";
import { daysAgo, openAppAsUser } from "./users.js";

export async function openSettings(page, user) {
  await openAppAsUser(page, user, "/settings");
  await page.getByRole("heading", { name: "Settings" }).waitFor();
}

/** From Settings, signs out and waits for Welcome. */
export async function signOut(page) {
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), /^Sign out/).click();
  await button(page, "Start").waitFor();
}

/** From Settings, selects the day `dayCount` days ago and opens the confirmation dialog. */
export async function pickQuitDate(page, dayCount) {
  const today = new Date();
  const date = new Date(daysAgo(dayCount));
  const monthCount =
    (today.getUTCFullYear() - date.getUTCFullYear()) * 12 +
    today.getUTCMonth() -
    date.getUTCMonth();
  const name = date.toLocaleDateString("en-US", {
    day: "numeric",
    month: "long",
    timeZone: "UTC",
    weekday: "long",
  });

  await button(page, /^Quit date/).click();
  for (let index = 0; index < monthCount; index += 1) await button(page, "Previous month").click();
  await page.getByRole("radio", { exact: true, name }).click();
  await button(page, /^(Use |Start from today)/).click();
}

/** From Settings, opens the row named `label` and saves `text` in its field. */
export async function saveField(page, label, text) {
  await button(page, new RegExp(`^${label}`)).click();
  await page.getByRole("textbox").fill(text);
  await button(page, "Save").click();
}
