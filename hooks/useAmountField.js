import { useState } from "react";
import { phoneLocale } from "../locales/phoneLocale";
import { amountAsTyped, describeAmountFault } from "../utils/amounts";

/**
 * A number as people type it. `read` is readPrice or readDailyUnits. The field shows `initial`
 * until it is typed in, and keeps quiet about faults until it is left or `check` is called.
 */
export function useAmountField(read, initial) {
  const [typed, setTyped] = useState(null);
  const [checked, setChecked] = useState(false);
  const text = typed ?? (initial === null ? "" : amountAsTyped(initial));
  const { fault, value } = read(text, phoneLocale.languageTag);

  return {
    check() {
      setChecked(true);
      return !fault;
    },
    input: {
      error: checked && fault ? describeAmountFault(fault) : null,
      onBlur: () => setChecked(true),
      onChangeText: setTyped,
      value: text,
    },
    value,
  };
}
