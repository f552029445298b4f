import { TEXT_LIMITS } from "@leeward/rules/limits";
import { useState } from "react";
import { readSynced, useSynced } from "../state/synced";
import { useGoalPriceField } from "./useGoalPriceField";
import { usePlanEditor } from "./usePlanEditor";
import { useTextField } from "./useTextField";

export function useSavingsGoalEditor() {
  // Read once, so that a sync cannot change a field while it is being edited.
  const [goal] = useState(() => readSynced("plan").goal);
  const { currency } = useSynced("profile");
  const nameField = useTextField(goal?.name ?? "", TEXT_LIMITS.goalName);
  const priceField = useGoalPriceField(goal?.price ?? null);
  const [initialPriceText] = useState(priceField.input.value);

  function getChanges() {
    const isNameValid = nameField.validate();
    const isPriceValid = priceField.check();
    if (!isNameValid || !isPriceValid) return null;
    return { goal: { name: nameField.value, price: priceField.value } };
  }

  const editor = usePlanEditor({
    getChanges,
    isDirty: nameField.isDirty || priceField.input.value !== initialPriceText,
    removalChanges: { goal: null },
  });
  return { currency, editor, isRemovable: Boolean(goal), nameField, priceField };
}
