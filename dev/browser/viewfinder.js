import { MAX_RECORDING_SECONDS } from "@leeward/rules/limits";
import { SECOND_MS } from "@leeward/rules/time";

import { formatPlayTime } from "../../utils/playTime.js";
import { recordStream } from "./mediaCapture.js";

const MARKUP = `
  <style>
    .viewfinder { background: #000; border: 0; color: #fff; display: flex; flex-direction: column;
      font: 500 17px system-ui, sans-serif; height: 100%; max-height: none; max-width: none;
      padding: 0; width: 100%; }
    .viewfinder [role="timer"] { border-radius: 8px; font-variant-numeric: tabular-nums;
      margin: 20px auto; padding: 6px 12px; }
    .viewfinder video { flex: 1; margin: 0 auto; max-width: 520px; min-height: 0; object-fit: cover;
      transform: scaleX(-1); width: 100%; }
    .viewfinder .controls { align-items: center; display: grid; grid-template-columns: 1fr auto 1fr;
      margin: 28px auto; max-width: 520px; width: 100%; }
    .viewfinder button { background: none; border: 0; color: inherit; cursor: pointer; font: inherit;
      justify-self: center; min-height: 48px; outline-offset: 3px; padding: 0 16px; }
    .viewfinder button:active { opacity: 0.7; }
    .viewfinder .shutter { border: 4px solid #fff; border-radius: 50%; display: grid; height: 76px;
      padding: 0; place-items: center; width: 76px; }
    .viewfinder .shutter::after { aspect-ratio: 1; background: #e5484d; border-radius: 30px;
      content: ""; transition: 150ms; width: 60px; }
    .viewfinder.rolling .shutter::after { border-radius: 6px; width: 30px; }
    .viewfinder.rolling [role="timer"] { background: #c62a2f; }
  </style>
  <div aria-label="Time recorded" role="timer"></div>
  <video aria-hidden="true" autoplay muted playsinline></video>
  <div class="controls">
    <button class="cancel">Cancel</button>
    <button aria-label="Start filming" autofocus class="shutter"></button>
  </div>`;

function next(target, eventName) {
  return new Promise((resolve) => target.addEventListener(eventName, resolve, { once: true }));
}

/** Stands in for the phone's camera app. Gives what was filmed, or null on cancel. */
export async function filmInViewfinder(stream) {
  const dialog = Object.assign(document.createElement("dialog"), {
    ariaLabel: "Camera",
    className: "viewfinder",
    innerHTML: MARKUP,
  });
  const shutter = dialog.querySelector(".shutter");
  const closed = next(dialog, "close");

  function showTime({ durationMs }) {
    const times = [durationMs / SECOND_MS, MAX_RECORDING_SECONDS].map(formatPlayTime);
    dialog.querySelector("[role=timer]").textContent = times.join(" / ");
  }

  function shutterOrClose() {
    return Promise.race([next(shutter, "click"), closed]);
  }

  showTime({ durationMs: 0 });
  dialog.querySelector("video").srcObject = stream;
  dialog.querySelector(".cancel").addEventListener("click", () => dialog.close());
  document.body.appendChild(dialog).showModal();
  try {
    await shutterOrClose();
    if (!dialog.open) return null;

    dialog.classList.add("rolling");
    shutter.ariaLabel = "Stop filming";
    const stopper = new AbortController();
    shutterOrClose().then(() => stopper.abort());
    const film = await recordStream(stream, { onProgress: showTime, signal: stopper.signal });
    return dialog.open ? film : null;
  } finally {
    dialog.close();
    dialog.remove();
  }
}
