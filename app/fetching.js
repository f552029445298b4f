import { NotAdviceLine } from "../components/onboarding";
import { ActionButton, FaultState, Loading, Screen } from "../components/ui";
import { useFirstSync } from "../hooks/useFirstSync";
import { t } from "../locales";

export default function FetchingScreen() {
  const { fault, leave, retry } = useFirstSync();
  return (
    <Screen footer={<NotAdviceLine />}>
      {fault ? (
        <>
          <FaultState fault={fault} onRetry={retry} />
          <ActionButton action={leave} label={t("onboarding.signOut")} variant="quiet" />
        </>
      ) : (
        <Loading label={t("onboarding.fetching")} />
      )}
    </Screen>
  );
}
