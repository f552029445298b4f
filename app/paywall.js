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
  const { cancelled, choose, chosen, lapsed, plans, reload, restore, subscribe } = usePaywall();
  return (
    <Screen
      footer={
        <>
          <ErrorText>{subscribe.error ?? restore?.error}</ErrorText>
          {cancelled ? (
            <Text centered role="status" tone="secondary" variant="label">
              {t("paywall.cancelled")}
            </Text>
          ) : null}
          {chosen ? (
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
      {chosen ? <PlanChoice chosen={chosen} onChoose={choose} plans={plans} /> : null}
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
