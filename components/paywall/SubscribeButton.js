import { t } from "../../locales";
import { Button, Text } from "../ui";
import { formatPlanPrice } from "./formatPlanPrice";

/** Repeats the price of `plan`, because on a small screen the plans can be outside the viewport. */
export function SubscribeButton({ plan, ...buttonProps }) {
  return (
    <>
      <Text centered tone="secondary" variant="labelStrong">
        {formatPlanPrice(plan)}
      </Text>
      <Button label={t("paywall.subscribe")} {...buttonProps} />
    </>
  );
}
