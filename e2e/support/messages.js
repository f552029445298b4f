import { button, expect, tab } from "./test.js";

export function getTitleField(page) {
  return page.getByRole("textbox", { name: "Name" });
}

/** Waits until the recording timer shows at least `seconds`. */
export async function waitForRecordedSeconds(page, seconds) {
  async function getElapsedSeconds() {
    return Number(/:(\d\d)/.exec(await page.getByRole("timer").textContent())[1]);
  }
  await expect.poll(getElapsedSeconds, { intervals: [100] }).toBeGreaterThanOrEqual(seconds);
}

/** Resolves once the player's position is past 50%. */
export function waitForPlayback(page) {
  return page.waitForFunction(
    () => document.querySelector('[aria-label="Played so far"]')?.ariaValueNow > 50,
  );
}

/** Opens the "New message" screen. Chromium denies every permission not in `permissions`. */
export async function openRecorder(page, permissions = ["camera", "microphone"]) {
  await page.context().grantPermissions(permissions);
  if (!page.url().endsWith("/messages")) await page.goto("/messages");
  await button(page, "Record a message").click();
}

/** Records from Chromium's fake camera and microphone. Ends on the preview. */
export async function captureMedia(page, kind, seconds = 1) {
  await tab(page, kind === "video" ? "Video" : "Voice").click();
  if (kind === "video") await button(page, "Open camera").click();
  await button(page, /^Start (filming|recording)$/).click();
  await waitForRecordedSeconds(page, seconds);
  await button(page, /^Stop (filming|recording)$/).click();
  await expect(button(page, "Keep message")).toBeEnabled();
}

/** Records and saves an "audio" or "video" message as the signed-in member. Ends on /messages. */
export async function recordMessage(page, kind, { seconds = 2, title } = {}) {
  await openRecorder(page);
  await captureMedia(page, kind, seconds);
  if (title) await getTitleField(page).fill(title);
  await button(page, "Keep message").click();
  await expect(page).toHaveURL("/messages");
}

/** Lists every recording in the origin's private file system, as "accountId/fileName". */
export function listRecordingFiles(page) {
  return page.evaluate(async () => {
    const paths = [];
    for await (const directory of (await navigator.storage.getDirectory()).values()) {
      for await (const fileName of directory.keys()) paths.push(`${directory.name}/${fileName}`);
    }
    return paths;
  });
}
