import { t } from "../../locales";
import { formatMoney } from "../../utils/format";
import { Option, OptionGroup, Text } from "../ui";

const WEEKS_A_YEAR = 52;

export function PlanChoice({ chosen, onChoose, plans }) {
  return (
    <>
      <OptionGroup label={t("paywall.choose")}>
        {plans.map((plan) => (
          <Option
            detail={t(`paywall.${plan.id}Detail`, {
              price: formatMoney(plan.price / WEEKS_A_YEAR, plan.currency),
            })}
            key={plan.id}
            label={`${t(`paywall.plans.${plan.id}.name`)} · ${priceOf(plan)}`}
            onPress={() => onChoose(plan.id)}
            selected={plan === chosen}
          />
        ))}
      </OptionGroup>
      <Text tone="faint" variant="label">
        {t("paywall.renewal", { price: priceOf(chosen) })}
      </Text>
    </>
  );
}

function priceOf({ currency, id, price }) {
  return t(`paywall.plans.${id}.price`, { price: formatMoney(price, currency) });
}
