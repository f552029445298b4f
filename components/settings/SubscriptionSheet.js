import { t } from "../../locales";
import { formatDate } from "../../utils/format";
import { Notice, Row, RowGroup, Sheet, Text } from "../ui";
import { StoreButton } from "./StoreButton";

export function SubscriptionSheet({
  entitlement: { expiresAt, plan, status },
  onClose,
  openStore,
}) {
  return (
    <Sheet onClose={onClose} title={t("settings.subscription.title")}>
      {plan ? (
        <RowGroup>
          <Row label={t("settings.subscription.plan")} value={t(`paywall.plans.${plan}.name`)} />
          <Row
            label={t(`settings.subscription.dates.${status}`)}
            value={formatDate(expiresAt, "date")}
          />
        </RowGroup>
      ) : null}
      {status === "grace" ? (
        <Notice body={t("settings.subscription.grace")} tone="warning" />
      ) : null}
      <Text tone="secondary">{t("settings.subscription.body")}</Text>
      <StoreButton openStore={openStore} />
    </Sheet>
  );
}
