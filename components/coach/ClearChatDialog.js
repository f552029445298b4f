import { t } from "../../locales";
import { Sheet } from "../ui";
import { ClearChatConfirm } from "./ClearChatConfirm";

/** `clearing` comes from useClearChat. */
export function ClearChatDialog({ clearing }) {
  if (!clearing.asking) return null;
  return (
    <Sheet onClose={clearing.cancel} title={t("coach.clear.title")}>
      <ClearChatConfirm action={clearing.action} onCancel={clearing.cancel} />
    </Sheet>
  );
}
