import { COACH_MESSAGES_PER_DAY } from "@leeward/rules/limits";
import CloudAlert from "lucide-react-native/icons/cloud-alert";
import Moon from "lucide-react-native/icons/moon";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { t } from "../../locales";
import { describeFault } from "../../utils/faults";
import { Button, Notice } from "../ui";

/** Why the coach cannot answer just now, if it cannot. */
export function ChatNotice({ error, isCapped, reconnecting }) {
  if (error) {
    const content =
      error.code === "offline"
        ? { body: t("coach.offline"), icon: WifiOff, title: t("common.states.offlineTitle") }
        : { body: describeFault(error), icon: CloudAlert, title: t("coach.notLoaded") };
    return (
      <Notice tone="warning" {...content}>
        <Button
          busy={reconnecting.busy}
          compact
          label={t("common.retry")}
          onPress={reconnecting.run}
          variant="outline"
        />
      </Notice>
    );
  }
  if (!isCapped) return null;
  return (
    <Notice
      body={t("coach.cap.body")}
      icon={Moon}
      title={t("coach.cap.title", { limit: COACH_MESSAGES_PER_DAY })}
    />
  );
}
