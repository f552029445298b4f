import { MAX_GOAL_PRICE } from "@leeward/rules/limits";
import { readPrice } from "@leeward/rules/quitSetup";
import { useAmountField } from "./useAmountField";

export function useGoalPriceField(initialPrice) {
  return useAmountField(parseGoalPrice, initialPrice);
}

function parseGoalPrice(text, locale) {
  const result = readPrice(text, locale, MAX_GOAL_PRICE);
  return result.value === 0 ? { fault: "priceZero" } : result;
}
