import { TEXT_LIMITS } from "@leeward/rules/limits";
import { router } from "expo-router";
import { useState } from "react";
import { useServices } from "../context/ServicesContext";
import { deleteMessage, renameMessage, useMessages } from "../state/messages";
import { useAction } from "./useAction";
import { usePlayable } from "./usePlayable";
import { useTextField } from "./useTextField";
import { useUnsavedRecording } from "./useUnsavedRecording";

function openRecorder() {
  router.navigate("/messages/record");
}

function openPreview({ fileName }) {
  router.navigate({ params: { fileName }, pathname: "/messages/record" });
}

export function useMessageList() {
  const { recordings } = useServices();
  const messages = useMessages();
  const unsavedRecording = useUnsavedRecording();
  const [selectedId, setSelectedId] = useState(null);
  const [view, setView] = useState("play");
  const message = usePlayable(messages.find(({ id }) => id === selectedId));
  const titleField = useTextField("", TEXT_LIMITS.recordingTitle);

  const deleteAction = useAction(() => deleteMessage(recordings, message));
  const renameAction = useAction(async () => {
    if (!titleField.validate()) return;
    await renameMessage(message.id, titleField.value);
    setSelectedId(null);
  });

  function openSheet({ id, title }, initialView) {
    deleteAction.clearError();
    renameAction.clearError();
    titleField.reset(title);
    setView(initialView);
    setSelectedId(id);
  }

  function closeSheet() {
    const hasUnsavedTitle = titleField.isDirty && titleField.value !== "";
    if (view === "rename" && hasUnsavedTitle) setView("discardName");
    else setSelectedId(null);
  }

  return {
    messages,
    openPreview,
    openRecorder,
    openSheet,
    sheetProps: message && {
      deleteAction,
      message,
      onChangeView: setView,
      onClose: closeSheet,
      renameAction,
      titleFieldProps: titleField.fieldProps,
      view,
    },
    unsavedRecording,
  };
}
