import { auditScreen } from "./support/accessibility.js";
import {
  captureMedia,
  getTitleField,
  listRecordingFiles,
  openRecorder,
  recordMessage,
  waitForPlayback,
  waitForRecordedSeconds,
} from "./support/messages.js";
import { button, expect, shown, tab, test } from "./support/test.js";
import { createMember, openAs } from "./support/users.js";

async function openMessages(page, user) {
  await openAs(page, user ?? (await createMember()));
  await button(page, /^A message to yourself/).click();
  await expect(page).toHaveURL("/messages");
}

test("acceptance 5", async ({ page }) => {
  await openMessages(page);
  await openRecorder(page, ["microphone"]);
  await button(page, "Open camera").click();

  await expect(page.getByRole("dialog")).toContainText("Leeward can't use the camera");
  await expect(button(page, "Open phone settings")).toBeVisible();
  await button(page, "Record audio only").click();
  await expect(tab(page, "Voice")).toHaveAttribute("aria-selected", "true");
  await captureMedia(page, "audio");
  await Promise.all([waitForPlayback(page), button(page, "Play").click()]);
});

test("acceptance 6", async ({ context, page }) => {
  await openMessages(page);
  const requestMethods = new Set();
  const socketUrls = [];
  context.on("request", (request) => requestMethods.add(request.method()));
  page.on("websocket", (socket) => socketUrls.push(socket.url()));

  await recordMessage(page, "audio", { seconds: 1 });
  await recordMessage(page, "video", { seconds: 1 });
  // A restart flushes the outbox before it syncs, so a queued upload would be observed too.
  await Promise.all([page.waitForResponse(/\/sync/), page.reload()]);

  expect(await listRecordingFiles(page)).toHaveLength(2);
  expect([...requestMethods]).toEqual(["GET"]);
  expect(socketUrls).toEqual([]);
});

test("accessibility of recording a message", async ({ page }) => {
  await openMessages(page);
  await expect(shown(page, "No messages yet")).toBeVisible();
  await auditScreen(page, "messages-empty");
  await openRecorder(page, ["microphone"]);
  await expect(shown(page, "won't move to a new phone")).toBeVisible();
  await auditScreen(page, "messages-setup");
  await button(page, "Open camera").click();
  await button(page, "Record audio only").waitFor();
  await auditScreen(page, "messages-permission");
  await button(page, "Record audio only").click();

  await button(page, "Start recording").click();
  await waitForRecordedSeconds(page, 1);
  await auditScreen(page, "messages-recording");
  await button(page, "Stop recording").click();
  await getTitleField(page).fill("Remember the walk up the hill with Mia");
  await auditScreen(page, "messages-preview");
});

test("accessibility of the message list", async ({ page }) => {
  const title = "Remember the walk up the hill with Mia";
  await openMessages(page);
  await recordMessage(page, "video", { seconds: 1, title });
  await auditScreen(page, "messages-list");

  await button(page, /^Remember/).click();
  await page.locator("video").waitFor();
  await auditScreen(page, "messages-play");
  await button(page, "Close").click();
  await button(page, `Options for ${title}`).click();
  await auditScreen(page, "messages-options");
  await button(page, "Rename").click();
  await auditScreen(page, "messages-rename");
});
