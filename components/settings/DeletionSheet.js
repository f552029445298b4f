import Store from "lucide-react-native/icons/store";
import { t } from "../../locales";
import { ConfirmSheet, Notice } from "../ui";
import { StoreButton } from "./StoreButton";

export function DeletionSheet({ deleteAccount, onClose, openStore }) {
  return (
    <ConfirmSheet
      action={deleteAccount}
      body={t("settings.deletion.body")}
      cancelLabel={t("settings.deletion.cancel")}
      danger
      label={t("settings.deletion.confirm")}
      onCancel={onClose}
      title={t("settings.deletion.title")}
    >
      <Notice
        body={t("settings.deletion.storeBody")}
        icon={Store}
        title={t("settings.deletion.storeTitle")}
        tone="warning"
      />
      <StoreButton openStore={openStore} variant="quiet" />
    </ConfirmSheet>
  );
}
