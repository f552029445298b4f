import CloudAlert from "lucide-react-native/icons/cloud-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { t } from "../../locales";
import { describeFault } from "../../utils/faults";
import { StateMessage } from "./StateMessage";

/** "You're offline", or what else kept content from loading, with a retry. */
export function FaultState({ busy, fault, onRetry }) {
  const offline = fault.code === "offline";
  return (
    <StateMessage
      actionLabel={t("common.retry")}
      body={describeFault(fault)}
      busy={busy}
      icon={offline ? WifiOff : CloudAlert}
      onAction={onRetry}
      title={t(offline ? "common.states.offlineTitle" : "common.states.errorTitle")}
    />
  );
}
