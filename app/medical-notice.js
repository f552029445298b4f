import { router } from "expo-router";
import Phone from "lucide-react-native/icons/phone";
import { LegalPage } from "../components/legal";
import { Button } from "../components/ui";
import { t } from "../locales";

export default function MedicalNoticeScreen() {
  return (
    <LegalPage
      footer={
        <Button
          icon={Phone}
          label={t("common.helplines")}
          onPress={() => router.navigate("/helplines")}
        />
      }
      page="medical"
    />
  );
}
