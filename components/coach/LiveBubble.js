import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useStore } from "zustand";
import { t } from "../../locales";
import { Bubble } from "./Bubble";

/** The reply being written. A screen reader hears it once, when it ends, not word by word. */
export function LiveBubble({ textStore }) {
  useEffect(() => textStore.subscribe(announceWhenEnded), [textStore]);
  return <Bubble speaker="coach" text={useStore(textStore)} writing />;
}

function announceWhenEnded(liveText, text) {
  if (!liveText) AccessibilityInfo.announceForAccessibility(t("coach.said.coach", { text }));
}
