import { shiftDay } from "@leeward/rules/days";
import { QUIT_DAYS_AHEAD } from "@leeward/rules/limits";
import { quitInstantOn, readDailyUnits, readPrice, suggestUsage } from "@leeward/rules/quitSetup";
import { useState } from "react";
import { t } from "../locales";
import { commit } from "../state/outbox";
import { useSynced } from "../state/synced";
import { ExplainedError } from "../utils/faults";
import { phoneCurrency } from "../utils/phoneCurrency";
import { useAction } from "./useAction";
import { useAmountField } from "./useAmountField";
import { useToday } from "./useToday";

export function useQuitDate() {
  const today = useToday();
  const [pickedDay, setDay] = useState(today);
  const [currency, setCurrency] = useState(phoneCurrency);
  const { answers } = useSynced("testResults").at(-1);
  const { costPerDay, dailyUnits, products } = suggestUsage(answers, currency);
  const units = useAmountField(readDailyUnits, dailyUnits);
  const cost = useAmountField(readPrice, costPerDay);
  // Midnight can pass while this screen is open.
  const day = pickedDay < today ? today : pickedDay;

  const begin = useAction(async () => {
    if ([units.check(), cost.check()].includes(false))
      throw new ExplainedError(t("quit.checkFields"));
    await commit("saveProfile", {
      costPerDay: cost.value,
      currency,
      dailyUnits: units.value,
      products,
      quitAt: new Date(quitInstantOn(day, Date.now())).toISOString(),
    });
  });

  return {
    begin,
    cost,
    currency,
    products,
    setCurrency,
    units,
    when: { day, lastDay: shiftDay(today, QUIT_DAYS_AHEAD), onChange: setDay, today },
  };
}
