import which from "which";

const NAMES = ["chromium", "chromium-browser", "google-chrome"];

export function findChromium() {
  const names = process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES;
  const found = names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) {
    console.error("Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its program.");
    process.exit(1);
  }
  return found;
}
