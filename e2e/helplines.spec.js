import { button, expect, shown, test } from "./support/test.js";

test("the helplines open signed out and offline, in the phone's country", async ({ newPhone }) => {
  const page = await newPhone({ locale: "de-DE" });
  await page.goto("/");
  await button(page, "Start").waitFor();
  await page.context().setOffline(true);
  await page.getByRole("link", { name: "Helplines" }).click();
  await expect(shown(page, "0800 8 31 31 31")).toBeVisible();

  await button(page, /^Country/).click();
  await page.getByRole("radio", { name: "Somewhere else" }).click();
  await expect(shown(page, "findahelpline.com")).toBeVisible();
  await page.context().setOffline(false);
  await page.goto("/helplines?need=medical");
  await expect(page.getByRole("heading", { level: 2 }).first()).toHaveText("In an emergency");
  await expect(shown(page, "Call your local emergency number.")).toBeVisible();
});
