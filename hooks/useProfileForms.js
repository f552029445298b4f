import { PRODUCTS } from "@leeward/rules/choices";
import { TEXT_LIMITS } from "@leeward/rules/limits";
import { readDailyUnits, readPrice } from "@leeward/rules/quitSetup";
import { cleanText, findTextFault } from "@leeward/rules/text";
import { useState } from "react";
import { t } from "../locales";
import { useAmountField } from "./useAmountField";
import { useInitialProfile, useProfileEdit } from "./useProfileEdit";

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
    edit: useProfileEdit(profile, { products }, () => !error),
    error,
    products,
    toggleProduct,
  };
}

export function useAmountForm() {
  const profile = useInitialProfile();
  const units = useAmountField(readDailyUnits, profile.dailyUnits);
  const edit = useProfileEdit(profile, { dailyUnits: units.value ?? null }, units.check);
  return { edit, products: profile.products, units };
}

export function useCostForm() {
  const profile = useInitialProfile();
  const cost = useAmountField(readPrice, profile.costPerDay);
  const [currency, setCurrency] = useState(profile.currency);
  const edit = useProfileEdit(profile, { costPerDay: cost.value ?? null, currency }, cost.check);
  return { cost, currency, edit, setCurrency };
}

export function useNameForm() {
  const profile = useInitialProfile();
  const [name, setName] = useState(profile.displayName ?? "");
  const limit = TEXT_LIMITS.displayName;
  const error =
    findTextFault(name, limit) === "tooLong" ? t("common.field.tooLong", { limit }) : null;
  return {
    edit: useProfileEdit(profile, { displayName: cleanText(name) || null }, () => !error),
    input: { error, limit, onChangeText: setName, value: name },
  };
}
