import { findHardestTime } from "@leeward/rules/patterns";
import { useMemo, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { headsUpTimeFor } from "../notifications/planner";
import { saveLocal, useLocal } from "../state/local";
import {
  askPushPermission,
  REMINDER_SWITCHES,
  REMINDER_TIMES,
  usePushPermission,
} from "../state/reminderChoices";
import { useStage } from "../state/stage";
import { useSynced } from "../state/synced";
import { useAction } from "./useAction";

export function useReminderChoices() {
  const { openSystemSettings, push } = useServices();
  const crisisSessions = useSynced("crisisSessions");
  const slips = useSynced("slips");
  const switches = useLocal(REMINDER_SWITCHES);
  const times = useLocal(REMINDER_TIMES);
  const permission = usePushPermission();
  const paused = useStage() !== "member";
  const [editing, setEditing] = useState(null);
  const hardestTime = useMemo(
    () => findHardestTime(crisisSessions, slips),
    [crisisSessions, slips],
  );

  const unblock = useAction(() =>
    permission === "blocked" ? openSystemSettings() : askPushPermission(push),
  );

  const flip = useAction(async (name, on) => {
    await saveLocal(REMINDER_SWITCHES, (all) => ({ ...all, [name]: on }));
    if (on && permission === "undetermined") unblock.run();
  });

  const saveTime = useAction(async (time) => {
    await saveLocal(REMINDER_TIMES, (all) => ({ ...all, [editing]: time }));
    setEditing(null);
  });

  function closeSheet() {
    saveTime.clearError();
    setEditing(null);
  }

  return {
    choices: {
      headsUpTime: hardestTime && headsUpTimeFor(hardestTime),
      onEditTime: setEditing,
      onSwitch: flip.run,
      switches,
      times,
    },
    error: flip.error ?? unblock.error,
    paused,
    permission,
    timeSheet: editing && {
      initial: times[editing],
      name: editing,
      onClose: closeSheet,
      save: saveTime,
    },
    unblock,
  };
}
