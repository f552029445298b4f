import { router } from "expo-router";
import { useState } from "react";

import { useServices } from "../context/ServicesContext";
import { deleteMessage, renameMessage, useMessages } from "../state/messages";
import { useAction } from "./useAction";
import { useMessageTitleField } from "./useMessageTitleField";
import { usePlayable } from "./usePlayable";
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
  const titleField = useMessageTitleField();

  const deleteAction = useAction(() => deleteMessage(recordings, message));
  const renameAction = useAction(async () => {
    if (!titleField.isValid) return;
    await renameMessage(message.id, titleField.title);
    setSelectedId(null);
  });

  function openSheet({ id, title }, initialView) {
    deleteAction.clearError();
    renameAction.clearError();
    titleField.setValue(title);
    setView(initialView);
    setSelectedId(id);
  }

  function closeSheet() {
    const hasUnsavedTitle = titleField.title !== "" && titleField.title !== message.title;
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
      titleFieldProps: titleField.props,
      view,
    },
    unsavedRecording,
  };
}
