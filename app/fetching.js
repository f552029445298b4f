import { NotAdviceLine } from "../components/onboarding";
import { Button, ErrorText, FaultState, Loading, Screen } from "../components/ui";
import { useFirstSync } from "../hooks/useFirstSync";
import { t } from "../locales";

export default function FetchingScreen() {
  const { fault, leave, retry } = useFirstSync();
  return (
    <Screen footer={<NotAdviceLine />}>
      {fault ? (
        <>
          <FaultState fault={fault} onRetry={retry} />
          <ErrorText>{leave.error}</ErrorText>
          <Button label={t("onboarding.signOut")} onPress={leave.run} variant="quiet" />
        </>
      ) : (
        <Loading label={t("onboarding.fetching")} />
      )}
    </Screen>
  );
}
