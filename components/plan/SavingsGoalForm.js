import { useRef } from "react";
import { t } from "../../locales";
import { Field } from "../ui";
import { GoalPriceField } from "./GoalPriceField";

export function SavingsGoalForm({ currency, nameField, priceField }) {
  const priceInputRef = useRef(null);
  return (
    <>
      <Field
        enterKeyHint="next"
        label={t("progress.goal.nameLabel")}
        onSubmitEditing={() => priceInputRef.current.focus()}
        placeholder={t("progress.goal.namePlaceholder")}
        submitBehavior="submit"
        {...nameField.fieldProps}
      />
      <GoalPriceField currency={currency} field={priceField} ref={priceInputRef} />
    </>
  );
}
