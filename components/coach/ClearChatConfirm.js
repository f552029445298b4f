import { t } from "../../locales";
import { Confirm } from "../ui";

export function ClearChatConfirm({ action, onCancel }) {
  const error = action.error && t("coach.clear.notCleared", { cause: action.error });
  return (
    <Confirm
      action={{ ...action, error }}
      body={t("coach.clear.body")}
      cancelLabel={t("coach.clear.keep")}
      danger
      label={t("coach.clear.action")}
      onCancel={onCancel}
    />
  );
}
