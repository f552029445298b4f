import { Doorways } from "../components/onboarding";
import {
  CostFields,
  MedicinesNote,
  UnitsField,
  UsageSummary,
  WhenToStop,
} from "../components/quit";
import { ActionButton, Block, PageHeader, Screen } from "../components/ui";
import { useQuitDate } from "../hooks/useQuitDate";
import { t } from "../locales";

export default function QuitDateScreen() {
  const { begin, cost, currency, products, setCurrency, units, when } = useQuitDate();
  return (
    <Screen
      footer={
        <>
          <UsageSummary costPerDay={cost.value} currency={currency} dailyUnits={units.value} />
          <ActionButton action={begin} label={t("quit.begin")} />
        </>
      }
    >
      <Doorways />
      <PageHeader subtitle={t("quit.subtitle")} title={t("quit.title")} />
      <WhenToStop {...when} />
      <MedicinesNote />
      <Block title={t("quit.usageTitle")}>
        <UnitsField products={products} units={units} />
        <CostFields cost={cost} currency={currency} onCurrencyChange={setCurrency} />
      </Block>
    </Screen>
  );
}
