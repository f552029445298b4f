import Check from "lucide-react-native/icons/check";
import { t } from "../../locales";
import { formatDuration } from "../../utils/format";
import { Button, Notice } from "../ui";

export function SlipConfirmation({ onLogAnother, progress: { countdownMinutes, minutes } }) {
  const body =
    countdownMinutes > 0
      ? t("slips.logged.beforeQuit")
      : t("slips.logged.timer", { count: minutes, time: formatDuration(minutes) });
  return (
    <Notice body={body} icon={Check} title={t("slips.logged.title")}>
      <Button compact label={t("slips.logged.another")} onPress={onLogAnother} variant="outline" />
    </Notice>
  );
}
