import { router } from "expo-router";
import Wind from "lucide-react-native/icons/wind";
import { t } from "../../locales";
import { Button, Notice } from "../ui";

export function HardDayNotice() {
  return (
    <Notice body={t("ritual.hardDay.body")} icon={Wind} title={t("ritual.hardDay.title")}>
      <Button
        compact
        label={t("ritual.hardDay.crisis")}
        onPress={() => router.navigate("/crisis")}
        variant="sage"
      />
      <Button
        compact
        label={t("common.helplines")}
        onPress={() => router.navigate("/helplines")}
        variant="outline"
      />
    </Notice>
  );
}
