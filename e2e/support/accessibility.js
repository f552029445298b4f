import { expect } from "@playwright/test";
import { createRequire } from "node:module";

const AXE_PATH = createRequire(import.meta.url).resolve("axe-core/axe.min.js");
const WCAG_TAGS = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const COLOR_RULES = ["color-contrast", "link-in-text-block"];
const SMALL_PHONE = { height: 568, width: 320 };
const TABLET = { height: 1180, width: 820 };

/**
 * Checks the current screen for WCAG A and AA violations in both themes, and for text overflow on
 * a tablet, a small phone and that phone at 200% text. If SCREENSHOTS names a directory, a
 * screenshot of each is saved there, prefixed with `name`.
 */
export async function auditScreen(page, name) {
  const viewport = page.viewportSize();
  await expectNoViolations(page, `${name}-light`, WCAG_TAGS);
  await page.emulateMedia({ colorScheme: "dark" });
  // A theme changes colours and nothing else.
  await expectNoViolations(page, `${name}-dark`, COLOR_RULES);
  await page.emulateMedia({ colorScheme: "light" });

  await page.setViewportSize(TABLET);
  await expectTextToFit(page, `${name}-tablet`);
  await page.setViewportSize(SMALL_PHONE);
  await expectTextToFit(page, `${name}-small`);
  const restoreText = await doubleText(page);
  await expectTextToFit(page, `${name}-large-text`);
  await restoreText();
  await page.setViewportSize(viewport);
}

/** Does what a phone's 200% text setting does, which a browser lacks. Gives the undo. */
export async function doubleText(page) {
  const content = await page.evaluate(() =>
    [...document.styleSheets]
      .flatMap((sheet) => [...sheet.cssRules])
      .flatMap(({ selectorText, style }) =>
        ["font-size", "line-height"]
          .filter((property) => style?.getPropertyValue(property).endsWith("px"))
          .map(
            (property) =>
              `${selectorText}{${property}:calc(2*${style.getPropertyValue(property)})}`,
          ),
      )
      .join(""),
  );
  const tag = await page.addStyleTag({ content });
  return () => tag.evaluate((element) => element.remove());
}

async function expectNoViolations(page, name, tagsOrRuleIds) {
  await settle(page, name);
  if (!(await page.evaluate(() => "axe" in window))) await page.addScriptTag({ path: AXE_PATH });
  expect.soft(await page.evaluate(listViolations, tagsOrRuleIds), name).toEqual([]);
}

async function listViolations(runOnly) {
  const options = { resultTypes: ["violations"], runOnly, selectors: false };
  const { violations } = await window.axe.run(options);
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function expectTextToFit(page, name) {
  await settle(page, name);
  await expect.poll(() => page.evaluate(findSpillingText), { message: name }).toEqual([]);
}

function findSpillingText() {
  return [...document.querySelectorAll("[dir=auto], input, textarea")]
    .filter((element) => element.checkVisibility() && !element.closest("[aria-hidden=true]"))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return left < -1 || right > window.innerWidth + 1;
    })
    .map((element) => element.textContent || element.ariaLabel);
}

// Resizes and theme changes reach the app with the next frame. An observer waits for it even
// while a test has the page's timers stopped.
async function settle(page, name) {
  await page.evaluate(
    () =>
      new Promise((resolve) => {
        new IntersectionObserver((_, observer) => resolve(observer.disconnect())).observe(
          document.body,
        );
      }),
  );
  if (process.env.SCREENSHOTS)
    await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}.png` });
}
