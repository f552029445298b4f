import { auditScreen } from "./support/accessibility.js";
import { openSettings, signOut } from "./support/settings.js";
import { button, cutServer, expect, shown, tab, test } from "./support/test.js";
import { createMember } from "./support/users.js";

async function addVirtualAuthenticator(page) {
  const session = await page.context().newCDPSession(page);
  await session.send("WebAuthn.enable");
  await session.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
      protocol: "ctap2",
      transport: "internal",
    },
  });
}

/** Registers a passkey for a new member and returns the member. Ends on the Passkeys screen. */
async function createMemberWithPasskey(page) {
  const user = await createMember();
  await openSettings(page, user);
  await addVirtualAuthenticator(page);
  await button(page, "Passkeys").click();
  await button(page, "Add a passkey").click();
  await shown(page, "Not used yet").waitFor();
  return user;
}

async function signOutAndUsePasskey(page) {
  await button(page, "Back").click();
  await signOut(page);
  await button(page, "I already have an account").click();
  await button(page, "Use a passkey").click();
}

test("a passkey added in Settings signs in to the same account", async ({ page }) => {
  const { email } = await createMemberWithPasskey(page);
  await signOutAndUsePasskey(page);
  await tab(page, "Settings").click();
  await expect(shown(page, `Signed in as ${email}`)).toBeVisible();
});

test("a removed passkey no longer signs in", async ({ page }) => {
  await createMemberWithPasskey(page);
  await button(page, /^Remove the passkey/).click();
  await button(page, "Remove passkey").click();
  await shown(page, "No passkeys yet").waitFor();
  await signOutAndUsePasskey(page);
  await expect(page.getByRole("alert")).toContainText("That passkey wasn't accepted");
});

test("a second passkey on the same authenticator is refused with a reason", async ({ page }) => {
  await createMemberWithPasskey(page);
  await button(page, "Add a passkey").click();
  await expect(page.getByRole("alert")).toContainText("It may have one already");
});

test("the passkey list loads on reconnection after opening offline", async ({ page }) => {
  await openSettings(page, await createMember());
  const restoreServer = await cutServer(page);
  await button(page, "Passkeys").click();
  await expect(shown(page, "You're offline")).toBeVisible();
  await restoreServer();
  await expect(shown(page, "No passkeys yet")).toBeVisible();
});

test("accessibility of the passkey list", async ({ page }) => {
  await createMemberWithPasskey(page);
  await auditScreen(page, "settings-passkeys");
});
