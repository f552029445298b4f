import { useRef } from "react";
import { t } from "../../locales";
import { formatMoney } from "../../utils/format";
import { Field } from "../ui";

export function SavingsGoalForm({ currency, nameField, priceField }) {
  const priceInputRef = useRef(null);
  // The formatted value shows how an ambiguous input such as "1,250" was parsed.
  const priceHint = priceField.value
    ? t("progress.goal.priceHint", { price: formatMoney(priceField.value, currency) })
    : null;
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
      <Field
        enterKeyHint="done"
        hint={priceHint}
        inputMode="decimal"
        label={t("progress.goal.priceLabel", { currency })}
        ref={priceInputRef}
        {...priceField.input}
      />
    </>
  );
}
