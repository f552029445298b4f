import { useServices } from "../context/ServicesContext";
import { saveLocal, useLocal } from "../state/local";
import {
  askPushPermission,
  REMINDER_OFFER_ANSWERED,
  REMINDER_SWITCHES,
  usePushPermission,
} from "../state/reminderChoices";
import { useAction } from "./useAction";

/** The one-time offer that comes before the phone's own prompt, or null if there is none to make. */
export function useReminderOffer() {
  const { push } = useServices();
  const answered = useLocal(REMINDER_OFFER_ANSWERED);
  const { evening, morning } = useLocal(REMINDER_SWITCHES);
  const permission = usePushPermission();

  const decline = useAction(closeOffer);
  const accept = useAction(async () => {
    await askPushPermission(push);
    await closeOffer();
  });

  const open = permission === "undetermined" && !answered && (morning || evening);
  return open ? { accept, decline } : null;
}

function closeOffer() {
  return saveLocal(REMINDER_OFFER_ANSWERED, true);
}
