import { I18n } from "i18n-js";
import { en } from "./en";
import { formatNumber, phoneLocale } from "./phoneLocale";

const i18n = new I18n({ en }, { enableFallback: true, locale: phoneLocale.languageTag });

// One pass, so that a placeholder inside a user's own text stays text.
i18n.interpolate = (_, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_, name) =>
    typeof values[name] === "number" ? formatNumber(values[name]) : values[name],
  );

export function t(key, values) {
  return i18n.t(key, values);
}
