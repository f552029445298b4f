import { router } from "expo-router";
import Anchor from "lucide-react-native/icons/anchor";
import { t } from "../../locales";
import { Button, Notice } from "../ui";

export function WelcomeBackNotice({ onDismiss }) {
  const labels = t("journey.notices.welcomeBack");

  function openSlipForm() {
    router.navigate("/slips");
    onDismiss();
  }

  return (
    <Notice body={labels.body} icon={Anchor} title={labels.title}>
      <Button compact label={labels.logSlip} onPress={openSlipForm} variant="outline" />
      <Button compact label={labels.dismiss} onPress={onDismiss} variant="quiet" />
    </Notice>
  );
}
