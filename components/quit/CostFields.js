import { useState } from "react";
import { t } from "../../locales";
import { formatMoney, formatWholeMoney } from "../../utils/format";
import { Field, Row, RowGroup } from "../ui";
import { CurrencySheet } from "./CurrencySheet";

export function CostFields({ cost, currency, onCurrencyChange }) {
  const [choosing, setChoosing] = useState(false);
  // Saying the amount back shows how a figure such as "1,250" was read.
  const hint =
    cost.value === undefined
      ? null
      : t("quit.costHint", {
          day: formatMoney(cost.value, currency),
          year: formatWholeMoney(cost.value * 365, currency),
        });

  return (
    <>
      <Field
        enterKeyHint="done"
        hint={hint}
        inputMode="decimal"
        label={t("quit.cost")}
        {...cost.input}
      />
      <RowGroup>
        <Row label={t("quit.currency")} onPress={() => setChoosing(true)} value={currency} />
      </RowGroup>
      {choosing ? (
        <CurrencySheet
          currency={currency}
          onChoose={(code) => {
            onCurrencyChange(code);
            setChoosing(false);
          }}
          onClose={() => setChoosing(false)}
        />
      ) : null}
    </>
  );
}
