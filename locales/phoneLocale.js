import { getLocales } from "expo-localization";

/** Numbers, money and dates follow the phone, whatever language the words are in. */
export const [phoneLocale] = getLocales();

const formats = new Map();

export function formatNumber(value, options) {
  const key = JSON.stringify(options);
  if (!formats.has(key)) formats.set(key, new Intl.NumberFormat(phoneLocale.languageTag, options));
  return formats.get(key).format(value);
}
