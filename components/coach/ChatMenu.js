import { COACH_MESSAGES_PER_DAY } from "@leeward/rules/limits";
import { t } from "../../locales";
import { Row, RowGroup, Sheet } from "../ui";
import { ClearChatConfirm } from "./ClearChatConfirm";
import { CoachFacts } from "./CoachFacts";

export function ChatMenu({ deletion: { dialog, openDialog }, onClose, remaining }) {
  function closeMenu() {
    dialog?.onCancel();
    onClose();
  }

  async function clearChat() {
    if (await dialog.action.run()) onClose();
  }

  if (dialog) {
    return (
      <Sheet onClose={closeMenu} title={t("coach.clear.title")}>
        <ClearChatConfirm action={{ ...dialog.action, run: clearChat }} onCancel={closeMenu} />
      </Sheet>
    );
  }
  return (
    <Sheet onClose={closeMenu} title={t("coach.menu.title")}>
      <CoachFacts />
      <RowGroup>
        {remaining === null ? null : (
          <Row
            label={t("coach.menu.remaining")}
            value={t("coach.menu.share", { limit: COACH_MESSAGES_PER_DAY, remaining })}
          />
        )}
        <Row label={t("coach.clear.action")} onPress={openDialog} tone="danger" trailing={null} />
      </RowGroup>
    </Sheet>
  );
}
