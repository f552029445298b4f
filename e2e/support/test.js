import { test as base, expect } from "@playwright/test";
import { waitIfNearMidnight } from "../../server/test/support/midnight.js";
import { SERVER_URL } from "./addresses.js";

export { expect };

/** Fails a test whose page throws. `newPhone(options)` gives a page with storage of its own. */
export const test = base.extend({
  midnightGuard: [
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern.
    async ({}, provide) => {
      await waitIfNearMidnight();
      await provide();
    },
    { auto: true },
  ],

  async newPhone({ browser }, provide) {
    const errors = [];
    const contexts = [];
    await provide(async (options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on("weberror", (thrown) => errors.push(thrown.error()));
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  async page({ page }, provide) {
    const errors = [];
    page.on("pageerror", (error) => errors.push(error));
    await provide(page);
    expect(errors).toEqual([]);
  },
});

export function button(page, name) {
  return page.getByRole("button", { exact: typeof name === "string", name });
}

export function tab(page, name) {
  return page.getByRole("tab", { exact: typeof name === "string", name });
}

/** Text on the screen in front. Screens beneath it stay mounted, hidden from assistive tools. */
export function shown(page, text) {
  return page.getByText(text).and(page.locator(":not([aria-hidden=true] *):visible"));
}

/** Fixes the page's Date at the current time, so that counters do not depend on a test's duration. */
export function freezeTime(page) {
  return page.clock.setFixedTime(Date.now());
}

/** Makes the server unreachable while the app itself can still be reloaded. Gives the undo. */
export async function cutServer(page) {
  await page.route(`${SERVER_URL}/**`, (route) => route.abort());
  return async () => {
    await page.unroute(`${SERVER_URL}/**`);
    await page.evaluate(() => window.dispatchEvent(new Event("online")));
  };
}
