import CloudOff from "lucide-react-native/icons/cloud-off";
import { t } from "../../locales";
import { ConfirmSheet, Notice } from "../ui";

export function SignOutSheet({ onClose, signOut, unsentCount }) {
  return (
    <ConfirmSheet
      action={signOut}
      body={t("settings.signOut.body")}
      label={t(unsentCount > 0 ? "settings.signOut.confirmUnsent" : "settings.signOut.label")}
      onCancel={onClose}
      title={t("settings.signOut.title")}
    >
      {unsentCount > 0 ? (
        <Notice
          body={t("settings.signOut.unsentBody")}
          icon={CloudOff}
          title={t("settings.signOut.unsentTitle", { count: unsentCount })}
          tone="warning"
        />
      ) : null}
    </ConfirmSheet>
  );
}
