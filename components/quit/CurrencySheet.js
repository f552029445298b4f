import { CURRENCIES } from "@leeward/rules/currencies";
import { useState } from "react";
import { t } from "../../locales";
import { formatCurrencyName } from "../../utils/format";
import { Field, Option, OptionGroup, Sheet, Text } from "../ui";

const COMMON = ["USD", "EUR", "GBP", "CAD", "AUD", "TRY", "INR"];
const MOST_SHOWN = 8;

export function CurrencySheet({ currency, onChoose, onClose }) {
  const [search, setSearch] = useState("");
  const wanted = search.trim().toLowerCase();
  const all = [...new Set([currency, ...COMMON, ...CURRENCIES])];
  const matches = wanted
    ? all.filter((code) => `${code} ${formatCurrencyName(code)}`.toLowerCase().includes(wanted))
    : all;

  return (
    <Sheet onClose={onClose} title={t("quit.currency")}>
      <Field
        autoCorrect={false}
        enterKeyHint="search"
        label={t("quit.currencySearch")}
        onChangeText={setSearch}
        value={search}
      />
      <OptionGroup label={t("quit.currency")}>
        {matches.slice(0, MOST_SHOWN).map((code) => (
          <Option
            key={code}
            label={`${code} · ${formatCurrencyName(code)}`}
            onPress={() => onChoose(code)}
            selected={code === currency}
          />
        ))}
      </OptionGroup>
      {matches.length === 0 ? <Text tone="secondary">{t("quit.currencyNone")}</Text> : null}
    </Sheet>
  );
}
