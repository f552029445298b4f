import { CURRENCIES } from "@leeward/rules/currencies";
import { phoneLocale } from "../locales/phoneLocale";

export const phoneCurrency = CURRENCIES.includes(phoneLocale.currencyCode)
  ? phoneLocale.currencyCode
  : "USD";
