import { DAY_MINUTES } from "@leeward/rules/time";
import dayjs from "dayjs";
import { t } from "../locales";
import { formatNumber, phoneLocale } from "../locales/phoneLocale";

export { formatNumber };

const DATE_STYLES = {
  date: { day: "numeric", month: "long", year: "numeric" },
  dateTime: { day: "numeric", hour: "numeric", minute: "2-digit", month: "short" },
  day: { day: "numeric", month: "long" },
  hour: { hour: "numeric" },
  month: { month: "long", year: "numeric" },
  shortDay: { day: "numeric", month: "short" },
  time: { hour: "numeric", minute: "2-digit" },
  weekday: { weekday: "long" },
  weekdayDay: { day: "numeric", month: "long", weekday: "long" },
  weekdayLetter: { weekday: "narrow" },
};

const WHOLE = { maximumFractionDigits: 0, minimumFractionDigits: 0 };

const dateFormats = new Map();

/** `when` is epoch milliseconds, an ISO instant or a YYYY-MM-DD day. */
export function formatDate(when, style) {
  const date = dayjs(when).toDate();
  // A formatter keeps the zone that it was made in, so travel needs a new one.
  const key = `${style} ${date.getTimezoneOffset()} ${new Date().getTimezoneOffset()}`;
  if (!dateFormats.has(key)) {
    // The month grids are Gregorian, also in a locale such as fa-IR that defaults to another calendar.
    const options = { ...DATE_STYLES[style], calendar: "gregory" };
    dateFormats.set(key, new Intl.DateTimeFormat(phoneLocale.languageTag, options));
  }
  return dateFormats.get(key).format(date);
}

export function formatTimeOfDay({ hour, minute }) {
  return formatDate(new Date(2001, 0, 1, hour, minute), "time");
}

export function formatMoney(amount, currency, options) {
  return formatNumber(amount, { currency, style: "currency", ...options });
}

export function formatWholeMoney(amount, currency) {
  return formatMoney(amount, currency, WHOLE);
}

export function formatCurrencyName(currency) {
  const one = formatMoney(1, currency, { ...WHOLE, currencyDisplay: "name" });
  return one.replace(formatNumber(1), "").trim();
}

export function formatPercent(share) {
  return formatNumber(share, { style: "percent" });
}

/** The two largest units, less any that is zero: "10 d 9 h", "11 h", "6 h 52 min", "0 min". */
export function formatDuration(totalMinutes) {
  return formatDurationParts(totalMinutes, "common.duration").join(" ");
}

/** formatDuration for use in a sentence: "10 days and 9 hours", "1 minute". */
export function formatLongDuration(totalMinutes) {
  const parts = formatDurationParts(totalMinutes, "common.longDuration");
  return parts.join(t("common.longDuration.separator"));
}

function formatDurationParts(totalMinutes, scope) {
  const days = Math.floor(totalMinutes / DAY_MINUTES);
  const hours = Math.floor((totalMinutes % DAY_MINUTES) / 60);
  const minutes = Math.floor(totalMinutes % 60);
  const parts = Object.entries(days > 0 ? { days, hours } : { hours, minutes })
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => t(`${scope}.${unit}`, { count }));
  return parts.length > 0 ? parts : [t(`${scope}.minutes`, { count: 0 })];
}
