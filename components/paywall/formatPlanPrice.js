import { t } from "../../locales";
import { formatMoney } from "../../utils/format";

export function formatPlanPrice({ currency, id, price }) {
  return t(`paywall.plans.${id}.price`, { price: formatMoney(price, currency) });
}
