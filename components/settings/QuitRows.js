import { t } from "../../locales";
import { formatDate, formatMoney, formatNumber } from "../../utils/format";
import { RowGroup } from "../ui";
import { LinkRow } from "./LinkRow";

export function QuitRows({ profile: { costPerDay, currency, dailyUnits, products, quitAt } }) {
  return (
    <RowGroup title={t("settings.groups.quit")}>
      <LinkRow
        label={t("settings.products.title")}
        href="/settings/products"
        value={describeProducts(products)}
      />
      <LinkRow
        label={t("settings.amount.title")}
        href="/settings/amount"
        value={formatNumber(dailyUnits)}
      />
      <LinkRow
        label={t("quit.cost")}
        href="/settings/cost"
        value={formatMoney(costPerDay, currency)}
      />
      <LinkRow
        label={t("quit.when")}
        href="/settings/quit-date"
        value={formatDate(quitAt, "date")}
      />
    </RowGroup>
  );
}

function describeProducts(products) {
  const [first, ...others] = products.map((product) => t(`settings.products.names.${product}`));
  return others.length > 0
    ? t("settings.products.several", { count: others.length, first })
    : first;
}
