import Check from "lucide-react-native/icons/check";
import { t } from "../../locales";
import { formatLongDuration } from "../../utils/format";
import { Button, Notice } from "../ui";

export function SlipConfirmation({ onLogAnother, progress }) {
  return (
    <Notice body={describeTimer(progress)} icon={Check}>
      <Button compact label={t("slips.logged.another")} onPress={onLogAnother} variant="outline" />
    </Notice>
  );
}

function describeTimer({ countdownMinutes, minutes }) {
  if (countdownMinutes > 0) return t("slips.logged.beforeQuit");
  if (minutes === 0) return t("slips.logged.timerStart");
  return t("slips.logged.timer", { time: formatLongDuration(minutes) });
}
