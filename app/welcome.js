import { router } from "expo-router";
import { NotAdviceLine, WelcomeIntro } from "../components/onboarding";
import { Button, Screen } from "../components/ui";
import { t } from "../locales";

export default function WelcomeScreen() {
  return (
    <Screen
      footer={
        <>
          <Button label={t("onboarding.start")} onPress={() => router.navigate("/test")} />
          <Button
            label={t("onboarding.returning")}
            onPress={() => router.navigate("/sign-in")}
            variant="quiet"
          />
          <NotAdviceLine />
        </>
      }
    >
      <WelcomeIntro />
    </Screen>
  );
}
