import { chromium } from "@playwright/test";
import path from "node:path";
import { MARK_PATH } from "../constants/mark.js";
import { findChromium } from "../e2e/support/chromium.js";
import { palettes } from "../src/design/colors.js";

const { dark, light } = palettes;

// `scale` is the mark's width as a fraction of `size`. Android crops an adaptive icon to its middle 61%.
const IMAGES = {
  "adaptive-background": { palette: dark, scale: 0, size: 432 },
  "adaptive-foreground": { color: dark.sage, scale: 0.44, size: 1024 },
  "icon-dark": { palette: dark, color: dark.sage, scale: 0.68, size: 1024 },
  "icon-light": { palette: light, color: light.sage, scale: 0.68, size: 1024 },
  notification: { color: "white", scale: 1, size: 96, strokeWidth: 6 },
  "splash-dark": { color: dark.sage, scale: 1, size: 512 },
  "splash-light": { color: light.sage, scale: 1, size: 512 },
};

function renderHtml({ color, palette, scale, strokeWidth = 4 }) {
  const background = palette ? `linear-gradient(${palette.sageSoft}, ${palette.page})` : "none";
  return `
    <body style="background: ${background}; display: grid; height: 100vh; margin: 0; place-items: center">
      <svg style="width: ${scale * 100}vw" viewBox="0 0 72 72">
        <path d="${MARK_PATH}" fill="none" stroke="${color}" stroke-linecap="round"
          stroke-linejoin="round" stroke-width="${strokeWidth}" />
      </svg>
    </body>`;
}

const browser = await chromium.launch({ executablePath: findChromium() });
for (const [name, image] of Object.entries(IMAGES)) {
  const page = await browser.newPage({ viewport: { height: image.size, width: image.size } });
  await page.setContent(renderHtml(image));
  await page.screenshot({
    omitBackground: true,
    path: path.join(import.meta.dirname, `../assets/images/${name}.png`),
  });
}
await browser.close();
