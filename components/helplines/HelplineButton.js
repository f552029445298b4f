import { router } from "expo-router";
import Phone from "lucide-react-native/icons/phone";
import { t } from "../../locales";
import { IconButton } from "../ui";

export function HelplineButton() {
  return (
    <IconButton
      icon={Phone}
      label={t("common.helplines")}
      onPress={() => router.navigate("/helplines")}
    />
  );
}
