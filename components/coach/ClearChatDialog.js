import { t } from "../../locales";
import { Sheet } from "../ui";
import { ClearChatConfirm } from "./ClearChatConfirm";

/** The props are the `dialog` of useClearChat. */
export function ClearChatDialog({ action, onCancel }) {
  return (
    <Sheet onClose={onCancel} title={t("coach.clear.title")}>
      <ClearChatConfirm action={action} onCancel={onCancel} />
    </Sheet>
  );
}
