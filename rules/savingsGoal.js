import { DAY_MS } from "./time.js";

const MAX_ESTIMATE_DAYS = 50 * 365;

/**
 * Compares `money` from `measureProgress` with `price`. `estimatedAt` assumes no further slips,
 * and is null if the savings are not growing or would need more than MAX_ESTIMATE_DAYS.
 */
export function measureSavingsGoal(price, { costPerDay, quitAt }, { money, moneyShare }) {
  const requiredDays = price / (costPerDay * moneyShare);
  return {
    estimatedAt:
      requiredDays <= MAX_ESTIMATE_DAYS ? Math.ceil(quitAt + requiredDays * DAY_MS) : null,
    fill: Math.min(1, money / price),
    isReached: money >= price,
  };
}
