import { t } from "../locales";
import { useLocal } from "../state/local";
import { REMINDER_SWITCHES, usePushPermission } from "../state/reminderChoices";

/** A word or two for the row in Settings: "4 on", or why nothing will arrive. */
export function useReminderSummary() {
  const count = Object.values(useLocal(REMINDER_SWITCHES)).filter(Boolean).length;
  const permission = usePushPermission();
  return permission && t(`reminders.summary.${count > 0 ? permission : "none"}`, { count });
}
