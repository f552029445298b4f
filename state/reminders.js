import { accessEndsAt } from "@leeward/rules/entitlement";
import { findHardestTime } from "@leeward/rules/patterns";
import { measureProgress } from "@leeward/rules/progress";
import { REMINDER_KINDS } from "../notifications/kinds";
import { noticeFor } from "../notifications/notices";
import { planReminders } from "../notifications/planner";
import { takeTurns } from "../utils/takeTurns";
import { readLocal } from "./local";
import { checkPushPermission, REMINDER_SWITCHES, REMINDER_TIMES } from "./reminderChoices";
import { readSynced } from "./synced";

/**
 * Gives `replan(member)`, which brings the phone's pending reminders into line with the account,
 * or cancels them all. Its first run replaces every kind, and later runs only those that changed.
 */
export function createReminderKeeper(push) {
  const applied = {};

  return takeTurns(async (member) => {
    const permission = await checkPushPermission(push);
    const plan = member && permission === "granted" ? planForAccount(Date.now()) : [];

    for (const kind of REMINDER_KINDS) {
      const reminders = plan.filter((reminder) => reminder.kind === kind);
      const summary = JSON.stringify(reminders);
      if (applied[kind] === summary) continue;

      applied[kind] = null;
      await push.cancel(kind);
      for (const reminder of reminders)
        await push.schedule(kind, reminder.time, noticeFor(reminder));
      applied[kind] = summary;
    }
  });
}

function planForAccount(now) {
  const quitAt = Date.parse(readSynced("profile")?.quitAt);
  if (!quitAt) return [];

  const slips = readSynced("slips");
  const slipTimes = slips.map(({ at }) => Date.parse(at));
  const switches = readLocal(REMINDER_SWITCHES);
  return planReminders(
    {
      hardestTime: switches.headsUp ? findHardestTime(readSynced("crisisSessions"), slips) : null,
      quitAt,
      rituals: readSynced("rituals"),
      since: measureProgress({ quitAt, slipTimes }, now).since,
      switches,
      times: readLocal(REMINDER_TIMES),
      until: accessEndsAt(readSynced("entitlement")),
    },
    now,
  );
}
