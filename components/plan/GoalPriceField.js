import { t } from "../../locales";
import { formatMoney } from "../../utils/format";
import { Field } from "../ui";

/** `field` comes from useGoalPriceField. */
export function GoalPriceField({ currency, field, ref }) {
  // The formatted value shows how an ambiguous input such as "1,250" was parsed.
  const hint = field.value
    ? t("progress.goal.priceHint", { price: formatMoney(field.value, currency) })
    : null;
  return (
    <Field
      enterKeyHint="done"
      hint={hint}
      inputMode="decimal"
      label={t("progress.goal.priceLabel", { currency })}
      ref={ref}
      {...field.input}
    />
  );
}
