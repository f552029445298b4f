import { button, expect, shown } from "./test.js";
import { codeSentTo } from "./users.js";

/** Answers questions `first` to `last` with each one's second option, or the product given. */
export async function answerQuestions(page, { first = 1, last = 12, product = "Cigarettes" } = {}) {
  for (let number = first; number <= last; number += 1) {
    await expect(shown(page, new RegExp(`^${number} of 12$`))).toBeVisible();
    const options = page.getByRole("radio", number === 1 ? { exact: true, name: product } : {});
    await options.nth(number === 1 ? 0 : 1).click();
  }
}

export async function askForCode(page, email) {
  await page.getByLabel("E-mail address").fill(email);
  await button(page, "Send me a code").click();
  await page.getByLabel("Sign-in code").waitFor();
}

export async function signInByCode(page, email) {
  await askForCode(page, email);
  await page.getByLabel("Sign-in code").fill(await codeSentTo(email));
}

/** From Welcome, as someone who has an account. */
export async function signInAgain(page, email) {
  await button(page, "I already have an account").click();
  await signInByCode(page, email);
}

/** From a new install to the Paywall. */
export async function reachPaywall(page, email, options) {
  await page.goto("/");
  await button(page, "Start").click();
  await answerQuestions(page, options);
  await button(page, "Save my plan").click();
  await signInByCode(page, email);
  await button(page, "Subscribe").waitFor();
}
