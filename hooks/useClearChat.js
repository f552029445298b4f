import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { t } from "../locales";
import { clearChat } from "../state/coach";
import { useAction } from "./useAction";

export function useClearChat(onCleared) {
  const [asking, setAsking] = useState(false);
  const action = useAction(async () => {
    await clearChat();
    setAsking(false);
    onCleared?.();
    AccessibilityInfo.announceForAccessibility(t("coach.clear.done"));
  });

  function ask() {
    action.clearError();
    setAsking(true);
  }

  return { action, ask, asking, cancel: () => setAsking(false) };
}
