import { localDayOf } from "@leeward/rules/days";
import { getLocalTimestamp } from "@leeward/rules/slips";
import { useState } from "react";
import { useClock } from "../state/clock";
import { useSynced } from "../state/synced";
import { useToday } from "./useToday";

/** The time of a new slip. `value` is `{day, time}`; it and `timestamp` are null for "Just now". */
export function useSlipTime() {
  const [value, setValue] = useState(null);
  const quitAt = Date.parse(useSynced("profile").quitAt);
  const quitDay = localDayOf(quitAt);
  const today = useToday();
  const timestamp = value && getLocalTimestamp(value.day, value.time);

  function selectEarlier() {
    const now = new Date();
    setValue(value ?? { day: today, time: { hour: now.getHours(), minute: now.getMinutes() } });
  }

  return {
    firstDay: quitDay < today ? quitDay : today,
    isBeforeQuit: useClock((now) => (timestamp ?? now) < quitAt),
    isFuture: useClock((now) => (timestamp ?? now) > now),
    onChange: setValue,
    onSelectEarlier: selectEarlier,
    timestamp,
    today,
    value,
  };
}
