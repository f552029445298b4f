import { localDayOf, shiftDay } from "@leeward/rules/days";
import { EARLIEST_DAY, QUIT_DAYS_AHEAD } from "@leeward/rules/limits";
import { getEndedAttempt } from "@leeward/rules/quitChange";
import { quitInstantOn } from "@leeward/rules/quitSetup";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { t } from "../locales";
import { commitAll } from "../state/outbox";
import { useSynced } from "../state/synced";
import { ExplainedError } from "../utils/faults";
import { goBack } from "../utils/navigation";
import { useAction } from "./useAction";
import { useToday } from "./useToday";

// East of UTC, local midnight on EARLIEST_DAY is before the earliest instant the server accepts.
const FIRST_DAY = shiftDay(EARLIEST_DAY, 1);

export function useQuitChange() {
  const quitAt = useSynced("profile")?.quitAt;
  const today = useToday();
  const [selectedDay, setSelectedDay] = useState(null);
  const [pendingChange, setPendingChange] = useState(null);
  const [isCorrection, setIsCorrection] = useState(false);
  const day = selectedDay ?? today;

  function computeChange(now) {
    const nextQuitAt = quitInstantOn(day, now);
    const endedAttempt = getEndedAttempt({ nextQuitAt, quitAt: Date.parse(quitAt) }, now);
    return { endedAttempt, nextQuitAt };
  }

  const requestChange = useAction(() => {
    if (day !== today && day === localDayOf(quitAt)) {
      throw new ExplainedError(t("settings.quitDate.unchanged"));
    }
    setPendingChange(computeChange(Date.now()));
  });

  const saveChange = useAction(async () => {
    // Computed again, because "today" is the instant of the confirmation.
    const { endedAttempt, nextQuitAt } = computeChange(Date.now());
    await commitAll([
      ...(endedAttempt && !isCorrection ? [["saveAttempt", createAttemptRow(endedAttempt)]] : []),
      ["saveProfile", { quitAt: new Date(nextQuitAt).toISOString() }],
    ]);
    setPendingChange(null);
    goBack();
  });

  return {
    confirmation: pendingChange && {
      day,
      endedAttempt: pendingChange.endedAttempt,
      isCorrection,
      onClose: () => setPendingChange(null),
      onCorrectionChange: setIsCorrection,
      saveChange,
      today,
    },
    picker: {
      firstDay: FIRST_DAY,
      lastDay: shiftDay(today, QUIT_DAYS_AHEAD),
      onChange(nextDay) {
        requestChange.clearError();
        setSelectedDay(nextDay);
      },
      value: day,
    },
    quitAt,
    requestChange,
    today,
  };
}

function createAttemptRow({ endedAt, startedAt }) {
  return {
    endedAt: new Date(endedAt).toISOString(),
    id: randomUUID(),
    startedAt: new Date(startedAt).toISOString(),
  };
}
