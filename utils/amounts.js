import { MAX_DAILY_UNITS } from "@leeward/rules/limits";
import { t } from "../locales";
import { formatNumber } from "./format";

/** A stored number as the starting text of its field. */
export function amountAsTyped(value) {
  return formatNumber(value, {
    maximumFractionDigits: 3,
    minimumFractionDigits: Number.isInteger(value) ? 0 : 2,
    useGrouping: false,
  });
}

/** The sentence for a fault from readPrice or readDailyUnits. */
export function describeAmountFault(fault) {
  return t(`quit.faults.${fault}`, { example: amountAsTyped(8.5), most: MAX_DAILY_UNITS });
}
