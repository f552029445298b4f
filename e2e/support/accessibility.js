import { AxeBuilder } from "@axe-core/playwright";
import { expect } from "@playwright/test";

const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const SMALL_PHONE = { height: 568, width: 320 };
const TABLET = { height: 1180, width: 820 };

/**
 * Holds what is on screen to WCAG A and AA in both themes, and to fitting a tablet, a small phone
 * and that phone at 200% text. With SCREENSHOTS set to a folder, it saves a picture of each.
 */
export async function auditScreen(page, name) {
  const viewport = page.viewportSize();
  await expectNoViolations(page, `${name}-light`, (axe) => axe.withTags(WCAG));
  await page.emulateMedia({ colorScheme: "dark" });
  // A theme changes colours and nothing else.
  await expectNoViolations(page, `${name}-dark`, (axe) =>
    axe.withRules(["color-contrast", "link-in-text-block"]),
  );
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

async function expectNoViolations(page, name, configure) {
  await settle(page, name);
  const { violations } = await configure(new AxeBuilder({ page }).setLegacyMode()).analyze();
  const found = violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  expect.soft(found, name).toEqual([]);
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
