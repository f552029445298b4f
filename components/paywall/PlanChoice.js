import { t } from "../../locales";
import { formatMoney } from "../../utils/format";
import { Option, OptionGroup, Text } from "../ui";
import { formatPlanPrice } from "./formatPlanPrice";

const WEEKS_A_YEAR = 52;

export function PlanChoice({ onSelect, plans, selectedPlan }) {
  return (
    <>
      <OptionGroup label={t("paywall.choose")}>
        {plans.map((plan) => (
          <Option
            detail={t(`paywall.${plan.id}Detail`, {
              price: formatMoney(plan.price / WEEKS_A_YEAR, plan.currency),
            })}
            key={plan.id}
            label={`${t(`paywall.plans.${plan.id}.name`)} · ${formatPlanPrice(plan)}`}
            onPress={() => onSelect(plan.id)}
            selected={plan === selectedPlan}
          />
        ))}
      </OptionGroup>
      <Text tone="faint" variant="label">
        {t("paywall.renewal", { price: formatPlanPrice(selectedPlan) })}
      </Text>
    </>
  );
}
