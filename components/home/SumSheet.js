import { LIFE_MINUTES_PER_UNIT } from "@leeward/rules/progress";
import { router } from "expo-router";
import { t } from "../../locales";
import { formatDate, formatLongDuration, formatMoney, formatPercent } from "../../utils/format";
import { Button, Sheet, Text } from "../ui";

const EXPLAINERS = { life: explainLife, minutes: explainMinutes, money: explainMoney };

/** How one counter's figure is worked out. */
export function SumSheet({ name, onClose, profile, progress, value }) {
  return (
    <Sheet onClose={onClose} title={t(`home.sums.${name}.title`)}>
      <Text tone="sage" variant="display">
        {value}
      </Text>
      <Text tone="secondary">{EXPLAINERS[name](progress, profile)}</Text>
      {name === "money" && progress.moneyShare === 0 ? (
        <Button
          label={t("home.sums.money.newDate")}
          onPress={() => {
            onClose();
            router.navigate("/settings/quit-date");
          }}
        />
      ) : null}
    </Sheet>
  );
}

function explainMinutes({ since, slipCount }) {
  return t(slipCount > 0 ? "home.sums.minutes.sinceSlip" : "home.sums.minutes.sinceQuit", {
    since: formatDate(since, "dateTime"),
  });
}

function explainMoney({ moneyMinutes, moneyShare, slipCount }, { costPerDay, currency }) {
  if (moneyShare === 0) return t("home.sums.money.resting");
  return t(slipCount > 0 ? "home.sums.money.withSlips" : "home.sums.money.plain", {
    cost: formatMoney(costPerDay, currency),
    count: slipCount,
    share: formatPercent(moneyShare),
    time: formatLongDuration(moneyMinutes),
  });
}

function explainLife({ minutes }, { dailyUnits, products }) {
  return t(products.includes("cigarette") ? "home.sums.life.cigarettes" : "home.sums.life.other", {
    each: LIFE_MINUTES_PER_UNIT,
    time: formatLongDuration(minutes),
    units: dailyUnits,
  });
}
