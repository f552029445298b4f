import { GoalPriceField } from "../../../components/plan";
import { CostFields } from "../../../components/quit";
import { EditPage } from "../../../components/settings";
import { Block, Text } from "../../../components/ui";
import { useCostForm } from "../../../hooks/useProfileForms";
import { t } from "../../../locales";
import { formatMoney } from "../../../utils/format";

export default function CostScreen() {
  const { cost, currency, editor, goal, goalPriceField, savedCurrency, setCurrency } =
    useCostForm();
  return (
    <EditPage editor={editor} subtitle={t("settings.cost.subtitle")} title={t("quit.cost")}>
      <CostFields cost={cost} currency={currency} onCurrencyChange={setCurrency} />
      {goal ? (
        <Block title={t("settings.cost.goalTitle")}>
          <Text tone="secondary">
            {t("settings.cost.goalBody", {
              name: goal.name,
              price: formatMoney(goal.price, savedCurrency),
            })}
          </Text>
          <GoalPriceField currency={currency} field={goalPriceField} />
        </Block>
      ) : null}
    </EditPage>
  );
}
