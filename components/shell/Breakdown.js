import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { t } from "../../locales";
import { HelplineCard } from "../helplines";
import { Screen, StateMessage } from "../ui";

/** Shown when the app cannot go on. It uses no navigation, so the helplines are on it. */
export function Breakdown({ helplines, onRetry, unreadable }) {
  return (
    <Screen>
      <StateMessage
        actionLabel={t("common.retry")}
        body={t(unreadable ? "common.states.unreadableBody" : "common.states.brokenBody")}
        icon={LifeBuoy}
        onAction={onRetry}
        title={t(unreadable ? "common.states.unreadableTitle" : "common.states.errorTitle")}
      />
      <HelplineCard {...helplines} />
    </Screen>
  );
}
