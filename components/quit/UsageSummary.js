import { t } from "../../locales";
import { formatMoney } from "../../utils/format";
import { Text } from "../ui";

/** Repeats the two amounts beside the submit button, since their fields can be outside the viewport. */
export function UsageSummary({ costPerDay, currency, dailyUnits }) {
  if (costPerDay === undefined || dailyUnits === undefined) return null;
  return (
    <Text centered tone="secondary" variant="labelStrong">
      {t("quit.usageSummary", { cost: formatMoney(costPerDay, currency), units: dailyUnits })}
    </Text>
  );
}
