import { answerQuestions, askForCode, signInAgain, signInByCode } from "./support/firstRun.js";
import { button, cutServer, expect, shown, test } from "./support/test.js";
import { codeSentTo, createMember, freshAddress, openAppAsUser } from "./support/users.js";

test("a returning user skips the test and gets their history back", async ({ page }) => {
  const { email } = await createMember();
  await page.goto("/");
  await button(page, "I already have an account").click();
  await askForCode(page, ` ${email.toUpperCase()} `);

  const code = await codeSentTo(email);
  await page.getByLabel("Sign-in code").fill(code === "000000" ? "111111" : "000000");
  await expect(shown(page, "Code not accepted")).toBeVisible();
  await button(page, "Send a new code").click();
  await expect(shown(page, "A new code is on its way")).toBeVisible();
  await page.getByLabel("Sign-in code").fill((await codeSentTo(email)).replace(/^.../, "$& "));
  await expect(page.getByRole("img", { name: "3 days free" })).toBeVisible();
});

test("sign-in keeps the address and offers a retry while the server is away", async ({ page }) => {
  await page.goto("/sign-in");
  const restoreServer = await cutServer(page);
  await page.getByLabel("E-mail address").fill(freshAddress());
  await button(page, "Send me a code").click();
  await expect(shown(page, "We can't reach Leeward")).toBeVisible();
  await restoreServer();
  await button(page, "Try again").click();
  await expect(page.getByLabel("Sign-in code")).toBeVisible();
});

test("a session that the server has ended leads to Sign-in and back", async ({ page }) => {
  const user = await createMember();
  await openAppAsUser(page, user);
  await user.call("POST", "/auth/sign-out", {});
  await page.reload();
  await expect(page.getByRole("heading", { name: "Sign in again" })).toBeVisible();
  await signInByCode(page, user.email);
  await expect(button(page, "Crisis support")).toBeVisible();
});

test("someone new who signs in first takes the test after subscribing", async ({ page }) => {
  await page.goto("/");
  await signInAgain(page, freshAddress());
  await button(page, "Subscribe").click();
  await answerQuestions(page);
  await button(page, "Save my plan").click();
  await expect(page.getByRole("heading", { name: "When will you stop?" })).toBeVisible();
});
