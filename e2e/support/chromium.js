import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

// The omnibox pages cost over a second of CPU in every new context. This flag replaces Playwright's
// own list, so it repeats the entries that stop background requests and deferred input.
const DISABLED_FEATURES = [
  "WebUIOmniboxAimPopup",
  "WebUIOmniboxPopup",
  "AimEnabled",
  "DestroyProfileOnBrowserClose",
  "HttpsUpgrades",
  "MediaRouter",
  "NetworkTimeServiceQuerying",
  "OptimizationHints",
  "PaintHolding",
  "PreconnectToSearch",
];

export const CHROMIUM_ARGS = [`--disable-features=${DISABLED_FEATURES.join(",")}`];

export function findChromium() {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) {
    console.error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.");
    process.exit(1);
  }
  return found;
}
