import dayjs from "dayjs";
import { parseAmount } from "./amount.js";
import { priceScaleOf } from "./currencies.js";
import { daysBetween, localDayOf, localMidnightOf } from "./days.js";
import { MAX_COST_PER_DAY, MAX_DAILY_UNITS } from "./limits.js";
import { chosenOption } from "./score.js";
import { DAY_MS } from "./time.js";

// A pack, a pod of about 600 puffs at 15 to a session, and a single hookah session.
const UNITS_PER_PURCHASE = { cigarette: 20, heated: 20, hookah: 1, vape: 40 };

/**
 * When a quit on this day starts. Today is this instant, a later day starts at its midnight, and
 * an earlier one is whole days ago, so that "3 days ago" is 72 hours even across a clock change.
 */
export function quitInstantOn(day, now) {
  const daysAhead = daysBetween(localDayOf(now), day);
  if (daysAhead > 0) return localMidnightOf(day);
  const endOfDay = dayjs(day).endOf("day").valueOf();
  return Math.min(endOfDay, Math.max(localMidnightOf(day), now + daysAhead * DAY_MS));
}

/** What the test's answers suggest, for the user to confirm. */
export function suggestUsage(answers, currency) {
  const { products } = chosenOption(answers, "products");
  const { units } = chosenOption(answers, "amount");
  const [low, high] = chosenOption(answers, "cost").range;
  const price = ((low + (high ?? low)) / 2) * priceScaleOf(currency);
  const cost = (price * units) / UNITS_PER_PURCHASE[products[0]];
  return {
    costPerDay: Number(Number(cost.toPrecision(2)).toFixed(2)),
    dailyUnits: units,
    products,
  };
}

/** A typed daily amount as `{value}`, or `{fault}` naming what is wrong with it. */
export function readDailyUnits(text, locale) {
  const value = parseAmount(text, locale);
  if (!Number.isInteger(value)) return { fault: "notWhole" };
  return value >= 1 && value <= MAX_DAILY_UNITS ? { value } : { fault: "unitsOutOfRange" };
}

/** A typed price as `{value}`, or `{fault}` naming what is wrong with it. */
export function readPrice(text, locale, highest = MAX_COST_PER_DAY) {
  const value = parseAmount(text, locale);
  if (value === null) return { fault: "notPrice" };
  return value <= highest ? { value } : { fault: "priceTooHigh" };
}
