import { COACH_MESSAGES_PER_DAY } from "@leeward/rules/limits";
import { t } from "../../locales";
import { Row, RowGroup, Sheet } from "../ui";
import { ClearChatConfirm } from "./ClearChatConfirm";
import { CoachFacts } from "./CoachFacts";

export function ChatMenu({ clearing, onClose, remaining }) {
  function close() {
    clearing.cancel();
    onClose();
  }

  async function clear() {
    if (await clearing.action.run()) onClose();
  }

  if (clearing.asking) {
    return (
      <Sheet onClose={close} title={t("coach.clear.title")}>
        <ClearChatConfirm action={{ ...clearing.action, run: clear }} onCancel={close} />
      </Sheet>
    );
  }
  return (
    <Sheet onClose={close} title={t("coach.menu.title")}>
      <CoachFacts />
      <RowGroup>
        {remaining === null ? null : (
          <Row
            label={t("coach.menu.remaining")}
            value={t("coach.menu.share", { limit: COACH_MESSAGES_PER_DAY, remaining })}
          />
        )}
        <Row label={t("coach.clear.action")} onPress={clearing.ask} tone="danger" trailing={null} />
      </RowGroup>
    </Sheet>
  );
}
