import { AccessibilityInfo } from "react-native";
import { t } from "../locales";
import { clearChat } from "../state/coach";
import { useConfirmation } from "./useConfirmation";

export function useClearChat(onCleared) {
  return useConfirmation(async () => {
    await clearChat();
    onCleared?.();
    AccessibilityInfo.announceForAccessibility(t("coach.clear.done"));
  });
}
