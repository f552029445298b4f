import { button, expect } from "./test.js";

export function getHeading(page, name) {
  return page.getByRole("heading", { exact: true, name });
}

/** Opens crisis mode from Home and waits for the breathing step. */
export async function startCrisis(page) {
  await button(page, "Crisis support").click();
  await expectStep(page, 1);
}

export function expectStep(page, stepNumber) {
  return expect(page.getByRole("img", { name: `Step ${stepNumber} of 5` })).toBeVisible();
}

/** Presses "Next step" once for each of `stepNumbers`, and expects to arrive at that step. */
export async function advanceThroughSteps(page, stepNumbers) {
  for (const stepNumber of stepNumbers) {
    await button(page, "Next step").click();
    await expectStep(page, stepNumber);
  }
}

/** Closes the running crisis and presses the button labelled `answer` in the closing question. */
export async function closeCrisis(page, answer) {
  await button(page, "Close").click();
  await button(page.getByRole("dialog"), answer).click();
}

/** Polls the rows that the server lists for `user` at `path`, without the deleted ones. */
export function expectServerRows(user, path) {
  return expect.poll(async () => {
    const { items } = await user.call("GET", path);
    return items.filter(({ deletedAt }) => !deletedAt);
  });
}
