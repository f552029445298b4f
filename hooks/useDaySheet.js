import { summarizeDay } from "@leeward/rules/history";
import { useState } from "react";
import { commit } from "../state/outbox";
import { removeSlip } from "../state/slips";
import { useConfirmation } from "./useConfirmation";

const DELETE_HANDLERS = {
  checkIn: (date) => commit("deleteCheckIn", { date }),
  crisis: (id) => commit("deleteCrisis", { id }),
  slip: (id) => removeSlip(id),
};

/** `daySheet` holds the props of DaySheet after `selectDay(day)`, and is null while it is closed. */
export function useDaySheet(history, today) {
  const [selectedDay, setSelectedDay] = useState(null);
  const deletion = useConfirmation(({ id, kind }) => DELETE_HANDLERS[kind](id));

  return {
    daySheet: selectedDay && {
      deletion,
      onClose: () => setSelectedDay(null),
      summary: summarizeDay(history, selectedDay, today),
    },
    selectDay: setSelectedDay,
  };
}
