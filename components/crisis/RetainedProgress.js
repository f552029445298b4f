import { t } from "../../locales";
import { formatDuration, formatMoney, formatNumber } from "../../utils/format";
import { Row, RowGroup } from "../ui";

/** The figures that remain after a slip. A row whose amount is below 1 is omitted. */
export function RetainedProgress({ currency, freeMinutes, money, resistedCount, streak }) {
  const rows = [
    { amount: freeMinutes, name: "freeTime", value: formatDuration(freeMinutes) },
    { amount: money, name: "money", value: formatMoney(money, currency) },
    { amount: resistedCount, name: "resistedCount", value: formatNumber(resistedCount) },
    { amount: streak, name: "streak", value: t("crisis.slipped.days", { count: streak }) },
  ].filter(({ amount }) => amount >= 1);

  if (rows.length === 0) return null;
  return (
    <RowGroup title={t("crisis.slipped.retained")}>
      {rows.map(({ name, value }) => (
        <Row key={name} label={t(`crisis.slipped.${name}`)} value={value} />
      ))}
    </RowGroup>
  );
}
