import { PRODUCTS } from "@leeward/rules/choices";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { readDailyUnits, readPrice } from "@leeward/rules/quitSetup";
import { useState } from "react";
import { t } from "../locales";
import { useSynced } from "../state/synced";
import { ExplainedError } from "../utils/faults";
import { useAmountField } from "./useAmountField";
import { useGoalPriceField } from "./useGoalPriceField";
import { useInitialProfile, useProfileEditor } from "./useProfileEditor";
import { useTextField } from "./useTextField";

export function useProductsForm() {
  const profile = useInitialProfile();
  const [products, setProducts] = useState(profile.products);
  const error = products.length === 0 ? t("settings.products.none") : null;

  function toggleProduct(product) {
    const selected = products.includes(product)
      ? products.filter((other) => other !== product)
      : [...products, product];
    // Kept in the order of PRODUCTS, so that equal selections compare as equal.
    setProducts(PRODUCTS.filter((candidate) => selected.includes(candidate)));
  }

  return {
    editor: useProfileEditor(profile, { products }, () => !error),
    error,
    products,
    toggleProduct,
  };
}

export function useAmountForm() {
  const profile = useInitialProfile();
  const units = useAmountField(readDailyUnits, profile.dailyUnits);
  const editor = useProfileEditor(profile, { dailyUnits: units.value ?? null }, units.check);
  return { editor, products: profile.products, units };
}

/** `goal` is the savings goal while a new `currency` requires a new price for it, otherwise null. */
export function useCostForm() {
  const profile = useInitialProfile();
  const plan = useSynced("plan");
  const cost = useAmountField(readPrice, profile.costPerDay);
  const [currency, setCurrency] = useState(profile.currency);
  const goalPriceField = useGoalPriceField(null);
  const goal = currency === profile.currency ? null : plan.goal;

  function validateAmounts() {
    // The price field can be outside the viewport, so the error is also shown at the Save button.
    if (goal && !goalPriceField.check()) throw new ExplainedError(t("settings.cost.goalError"));
    return cost.check();
  }

  const editor = useProfileEditor(
    profile,
    { costPerDay: cost.value ?? null, currency },
    validateAmounts,
    goal ? [["savePlan", { goal: { ...goal, price: goalPriceField.value } }]] : [],
  );
  return {
    cost,
    currency,
    editor,
    goal,
    goalPriceField,
    savedCurrency: profile.currency,
    setCurrency,
  };
}

export function useNameForm() {
  const profile = useInitialProfile();
  const field = useTextField(profile.displayName ?? "", TEXT_LIMITS.displayName, {
    isOptional: true,
  });
  const editor = useProfileEditor(profile, { displayName: field.value || null }, field.validate);
  return { editor, fieldProps: field.fieldProps };
}
