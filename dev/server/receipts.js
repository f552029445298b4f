import { DAY_MS } from "@leeward/rules/time";

const PLAN_DAYS = { annual: 365, weekly: 7 };

/** Stands in for a store's receipt check: `dev:<plan>:<transaction id>` is a purchase made now. */
export const devReceipts = {
  async check(receipt) {
    const [, plan, originalTransactionId] =
      receipt.match(/^dev:(annual|weekly):([!-~]{1,200})$/) ?? [];
    if (!plan) return null;
    const expiresAt = new Date(Date.now() + PLAN_DAYS[plan] * DAY_MS);
    return { expiresAt, originalTransactionId, plan, status: "active" };
  },
};
