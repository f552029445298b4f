import { summarizeDay } from "@leeward/rules/history";
import { useState } from "react";
import { commit } from "../state/outbox";
import { removeSlip } from "../state/slips";
import { useAction } from "./useAction";

const DELETE_HANDLERS = {
  checkIn: (date) => commit("deleteCheckIn", { date }),
  crisis: (id) => commit("deleteCrisis", { id }),
  slip: (id) => removeSlip(id),
};

/** `daySheet` holds the props of DaySheet after `selectDay(day)`, and is null while it is closed. */
export function useDaySheet(history, today) {
  const [selectedDay, setSelectedDay] = useState(null);
  const [entryToDelete, setEntryToDelete] = useState(null);
  const deleteAction = useAction(async () => {
    await DELETE_HANDLERS[entryToDelete.kind](entryToDelete.id);
    setEntryToDelete(null);
  });

  function cancelDeletion() {
    deleteAction.clearError();
    setEntryToDelete(null);
  }

  return {
    daySheet: selectedDay && {
      deleteAction,
      entryToDelete,
      onCancelDeletion: cancelDeletion,
      onClose: () => setSelectedDay(null),
      onRequestDeletion: setEntryToDelete,
      summary: summarizeDay(history, selectedDay, today),
    },
    selectDay: setSelectedDay,
  };
}
