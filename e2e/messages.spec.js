import { basename } from "node:path";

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
import { createMember, openAppAsUser } from "./support/users.js";

/** Signs in as a new member and opens the message list. */
async function openMessages(page) {
  await openAppAsUser(page, await createMember(), "/messages");
}

async function startAudioRecording(page) {
  await openRecorder(page);
  await tab(page, "Voice").click();
  await button(page, "Start recording").click();
  await waitForRecordedSeconds(page, 1);
}

async function openPreview(page) {
  await openMessages(page);
  await openRecorder(page);
  await captureMedia(page, "audio");
}

async function openMessageOptions(page) {
  await openMessages(page);
  await recordMessage(page, "audio", { seconds: 1 });
  await button(page, "Options for Voice message").click();
}

function simulateFullStorage(page) {
  return page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException("Storage quota exceeded", "QuotaExceededError");
    };
  });
}

test("acceptance 5", async ({ page }) => {
  await openAppAsUser(page, await createMember());
  await button(page, /^A message to yourself/).click();
  await expect(page).toHaveURL("/messages");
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
  await Promise.all([page.waitForResponse(/\/sync/), openMessages(page)]);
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

test("a denied microphone is checked again when the app returns to the foreground", async ({
  context,
  page,
}) => {
  await openMessages(page);
  await openRecorder(page, ["camera"]);
  await button(page, "Open camera").click();
  await expect(page.getByRole("dialog")).toContainText("Leeward can't use the microphone");
  await expect(button(page, "Record audio only")).toBeHidden();

  await context.grantPermissions(["camera", "microphone"]);
  await page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
  await expect(page.getByRole("dialog")).toBeHidden();
});

test("a saved video plays offline after a restart", async ({ context, page }) => {
  await openMessages(page);
  await recordMessage(page, "video", { seconds: 1 });
  await page.goto("/");
  await button(page, /1 message ready/).click();
  await expect(button(page, /^Video message/)).toBeVisible();
  await context.setOffline(true);

  await Promise.all([waitForPlayback(page), button(page, /^Video message/).click()]);
  expect(await page.locator("video").evaluate((video) => video.videoWidth)).toBeGreaterThan(0);
});

test("renaming validates and trims the title", async ({ page }) => {
  await openMessageOptions(page);
  await button(page, "Rename").click();
  await getTitleField(page).fill("x".repeat(41));
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Keep it to 40 characters.");

  await getTitleField(page).fill("  For <b>Mia</b> $& %{title} ");
  await button(page, "Save").click();
  await expect(button(page, /^Options for/)).toHaveAttribute(
    "aria-label",
    "Options for For <b>Mia</b> $& %{title}",
  );
});

test("closing the rename dialog asks before discarding the typed title", async ({ page }) => {
  await openMessageOptions(page);
  await button(page, "Rename").click();
  await getTitleField(page).fill("For Mia");
  await button(page, "Close").click();
  await button(page, "Keep editing").click();

  await expect(getTitleField(page)).toHaveValue("For Mia");
});

test("deleting a message deletes its file", async ({ page }) => {
  await openMessageOptions(page);
  await button(page, "Delete").click();
  await expect(page.getByRole("dialog")).toContainText("There is no other copy");
  await button(page, "Delete").click();

  await expect(shown(page, "No messages yet")).toBeVisible();
  expect(await listRecordingFiles(page)).toEqual([]);
});

test("discarding a recording deletes its file", async ({ page }) => {
  await openPreview(page);
  await button(page, "Back").click();
  await button(page, "Discard").click();

  await expect(shown(page, "No messages yet")).toBeVisible();
  expect(await listRecordingFiles(page)).toEqual([]);
});

test("a full disk is reported and leaves no file", async ({ page }) => {
  await openMessages(page);
  await page.evaluate(() => {
    FileSystemFileHandle.prototype.createWritable = () =>
      Promise.reject(new DOMException("Disk quota exceeded", "QuotaExceededError"));
  });
  await startAudioRecording(page);
  await button(page, "Stop recording").click();

  await expect(page.getByRole("alert")).toContainText("no room for the recording");
  expect(await listRecordingFiles(page)).toEqual([]);
});

test("an interrupted recording is previewed with a notice", async ({ page }) => {
  await openMessages(page);
  await page.evaluate(() => {
    window.MediaRecorder = class extends MediaRecorder {
      start() {
        super.start();
        window.activeRecorder = this;
      }
    };
  });
  await startAudioRecording(page);
  await page.evaluate(() => window.activeRecorder.stop());

  await expect(shown(page, "The recording was interrupted")).toBeVisible();
  await expect(button(page, "Keep message")).toBeEnabled();
});

test("a recording whose save failed is offered again after a restart", async ({ page }) => {
  await openPreview(page);
  await simulateFullStorage(page);
  await button(page, "Keep message").click();
  await expect(page.getByRole("alert")).toContainText("Free some space");

  await page.goto("/messages");
  await button(page, "Play it back").click();
  await button(page, "Keep message").click();
  await expect(button(page, /^Voice message/)).toBeVisible();
});

test("a second account cannot list or play the first account's message", async ({ page }) => {
  await openMessages(page);
  await recordMessage(page, "audio", { seconds: 1 });
  const [path] = await listRecordingFiles(page);

  await openMessages(page);
  await expect(shown(page, "No messages yet")).toBeVisible();
  await page.goto(`/messages/record?fileName=${basename(path)}`);
  await expect(shown(page, "This recording won't play")).toBeVisible();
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
