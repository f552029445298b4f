import { useState } from "react";
import { t } from "../locales";
import {
  barAuthor,
  BARS_PATH,
  deleteBar,
  isStaleItemError,
  QUEUE_PATH,
  submitDecision,
} from "../state/moderation";
import { useAction } from "./useAction";
import { useCurrentMinute } from "./useCurrentMinute";
import { usePagedList } from "./usePagedList";
import { useRowAction } from "./useRowAction";
import { useServerResource } from "./useServerResource";

const LIST_PATHS = {
  barred: BARS_PATH,
  pending: `${QUEUE_PATH}?list=pending`,
  reported: `${QUEUE_PATH}?list=reported`,
};

export function useModeration() {
  const [activeTab, setActiveTab] = useState("pending");
  // `{action, item}`, where `action` is "reject", "remove" or "bar".
  const [dialog, setDialog] = useState(null);
  const [conflictError, setConflictError] = useState(null);
  const list = usePagedList(LIST_PATHS[activeTab], ["/mod"]);
  const countsQuery = useServerResource(QUEUE_PATH);

  async function applyDecision(item, decision, reason) {
    setConflictError(null);
    try {
      await submitDecision(item, decision, reason);
    } catch (error) {
      if (!isStaleItemError(error)) throw error;
      setConflictError(t("moderation.conflict"));
    }
    countsQuery.refetch();
  }

  const rowAction = useRowAction((item, action) =>
    action === "unbar" ? deleteBar(item.id) : applyDecision(item, action),
  );

  const dialogAction = useAction(async (reason) => {
    const { action, item } = dialog;
    await (action === "bar" ? barAuthor(item.id) : applyDecision(item, action, reason));
    setDialog((currentDialog) => (currentDialog === dialog ? null : currentDialog));
  });

  function clearErrors() {
    dialogAction.clearError();
    rowAction.clearError();
    setConflictError(null);
  }

  function openDialog(item, action) {
    clearErrors();
    setDialog({ action, item });
  }

  function selectTab(tab) {
    clearErrors();
    setActiveTab(tab);
    if (tab === activeTab) list.refresh.run();
    else countsQuery.refetch();
  }

  return {
    activeTab,
    counts: countsQuery.data?.counts ?? {},
    dialog: { ...dialog, onClose: () => setDialog(null), submit: dialogAction },
    error: rowAction.error ?? conflictError,
    isForbidden: list.error?.code === "staff_only",
    list,
    now: useCurrentMinute(),
    openDialog,
    rowAction,
    selectTab,
  };
}
