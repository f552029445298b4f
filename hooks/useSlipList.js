import { useState } from "react";
import { removeSlip } from "../state/slips";
import { useSynced } from "../state/synced";
import { useAction } from "./useAction";

const PAGE_SIZE = 20;

/** The logged slips, newest first and PAGE_SIZE at a time, and the deletion of one. */
export function useSlipList() {
  const slips = useSynced("slips");
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const [selectedSlip, setSelectedSlip] = useState(null);

  const deleteSlip = useAction(async () => {
    await removeSlip(selectedSlip.id);
    setSelectedSlip(null);
  });

  function cancelDeletion() {
    deleteSlip.clearError();
    setSelectedSlip(null);
  }

  return {
    deletion: selectedSlip && { action: deleteSlip, onClose: cancelDeletion, slip: selectedSlip },
    list: {
      onDelete: setSelectedSlip,
      onShowMore: slips.length > rowLimit ? () => setRowLimit(rowLimit + PAGE_SIZE) : null,
      slips: slips.slice(-rowLimit).reverse(),
    },
  };
}
