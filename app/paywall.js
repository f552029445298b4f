import Store from "lucide-react-native/icons/store";
import { Doorways } from "../components/onboarding";
import { Benefits, PaywallLinks, PlanChoice, SubscribeButton } from "../components/paywall";
import { ErrorText, Loading, PageHeader, Screen, StateMessage, Text } from "../components/ui";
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
            <SubscribeButton
              busy={subscribe.busy || restore.busy}
              onPress={subscribe.run}
              plan={selectedPlan}
            />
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
        <PlanChoice onSelect={selectPlan} plans={plans} selectedPlan={selectedPlan} />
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
