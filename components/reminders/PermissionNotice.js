import Bell from "lucide-react-native/icons/bell";
import BellOff from "lucide-react-native/icons/bell-off";
import { t } from "../../locales";
import { Button, Notice } from "../ui";

/** Says what stands between the switches and a notification, if anything does. */
export function PermissionNotice({ permission, unblock }) {
  const words = t("reminders.permission");
  if (permission === "undetermined") {
    return (
      <Notice body={words.neededBody} icon={Bell} title={words.neededTitle}>
        <Button
          busy={unblock.busy}
          compact
          label={words.allow}
          onPress={unblock.run}
          variant="sage"
        />
      </Notice>
    );
  }
  if (permission === "blocked") {
    return (
      <Notice body={words.blockedBody} icon={BellOff} title={words.blockedTitle} tone="warning">
        <Button compact label={words.openSettings} onPress={unblock.run} variant="outline" />
      </Notice>
    );
  }
  return null;
}
