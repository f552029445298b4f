import { useState } from "react";
import { removeSlip } from "../state/slips";
import { useSynced } from "../state/synced";
import { useConfirmation } from "./useConfirmation";

const PAGE_SIZE = 20;

/** The logged slips, newest first and PAGE_SIZE at a time, and the deletion of one. */
export function useSlipList() {
  const slips = useSynced("slips");
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const deletion = useConfirmation((slip) => removeSlip(slip.id));

  return {
    deletionDialog: deletion.dialog,
    list: {
      onDelete: deletion.openDialog,
      onShowMore: slips.length > rowLimit ? () => setRowLimit(rowLimit + PAGE_SIZE) : null,
      slips: slips.slice(-rowLimit).reverse(),
    },
  };
}
