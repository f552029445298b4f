import Store from "lucide-react-native/icons/store";
import { Benefits, PaywallLinks, PlanChoice } from "../components/paywall";
import { Doorways } from "../components/onboarding";
import {
  Button,
  ErrorText,
  Loading,
  PageHeader,
  Screen,
  StateMessage,
  Text,
} from "../components/ui";
import { usePaywall } from "../hooks/usePaywall";
import { t } from "../locales";

export default function PaywallScreen() {
  const { cancelled, error, lapsed, plans, reload, restore, selectedPlan, selectPlan, subscribe } =
    usePaywall();
  return (
    <Screen
      footer={
        <>
          <ErrorText>{error}</ErrorText>
          {cancelled ? (
            <Text centered role="status" tone="secondary" variant="label">
              {t("paywall.cancelled")}
            </Text>
          ) : null}
          {selectedPlan ? (
            <Button busy={subscribe.busy} label={t("paywall.subscribe")} onPress={subscribe.run} />
          ) : null}
          <PaywallLinks onRestore={restore?.run} />
        </>
      }
    >
      <Doorways />
      <PageHeader
        eyebrow={t("paywall.eyebrow")}
        subtitle={t(lapsed ? "paywall.lapsed" : "paywall.intro")}
        title={t("paywall.title")}
      />
      {plans === null ? <Loading /> : null}
      {selectedPlan ? (
        <PlanChoice chosen={selectedPlan} onChoose={selectPlan} plans={plans} />
      ) : null}
      {plans?.length === 0 ? (
        <StateMessage
          actionLabel={t("common.retry")}
          body={t("paywall.unavailableBody")}
          icon={Store}
          onAction={reload}
          title={t("paywall.unavailableTitle")}
        />
      ) : null}
      <Benefits />
    </Screen>
  );
}
