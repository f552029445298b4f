import { t } from "../../locales";
import { Confirm, Sheet } from "../ui";

export function DiscardNoteSheet({ onClose, onDiscard }) {
  const { title, ...labels } = t("slips.discard");
  return (
    <Sheet onClose={onClose} title={title}>
      <Confirm {...labels} action={{ run: onDiscard }} danger onCancel={onClose} />
    </Sheet>
  );
}
