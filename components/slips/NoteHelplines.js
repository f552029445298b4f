import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { t } from "../../locales";
import { HelplineCard } from "../helplines";
import { Notice } from "../ui";

/** Shows and announces the helplines when `need`, a result of findCrisisWording, is not null. */
export function NoteHelplines({ need, ...helplines }) {
  useEffect(() => {
    if (need) AccessibilityInfo.announceForAccessibility(t(`slips.helplines.${need}.body`));
  }, [need]);

  if (!need) return null;
  return (
    <>
      <Notice icon={LifeBuoy} {...t(`slips.helplines.${need}`)} />
      <HelplineCard need={need} {...helplines} />
    </>
  );
}
