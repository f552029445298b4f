import { TEXT_LIMITS } from "@leeward/rules/limits";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useServices } from "../context/ServicesContext";
import { t } from "../locales";
import { readTake } from "../services/takes";
import { currentAccountId } from "../state/accountStore";
import { keepMessage, useMessages } from "../state/messages";
import { useAction } from "./useAction";
import { useBackButton } from "./useBackButton";
import { useConfirmation } from "./useConfirmation";
import { usePlayable } from "./usePlayable";
import { useRecorder } from "./useRecorder";
import { useTextField } from "./useTextField";

function returnToList() {
  router.dismissTo("/messages");
}

/** The record screen. Its `fileName` route parameter opens the preview of an unsaved recording. */
export function useNewMessage() {
  const { recordings } = useServices();
  const { fileName } = useLocalSearchParams();
  const messages = useMessages();
  const [accountId] = useState(currentAccountId);
  // A saved message must not open in the preview, where Discard would delete its file.
  const [recording, setRecording] = useState(() =>
    messages.some((message) => message.fileName === fileName) ? null : readTake(fileName),
  );
  const recorder = useRecorder(accountId, setRecording);
  const playableRecording = usePlayable(recording);
  const kind = recording?.kind ?? recorder.kind;
  const defaultTitle = t(`messages.name.defaults.${kind}`);
  const titleField = useTextField("", TEXT_LIMITS.recordingTitle, { isOptional: true });
  const phase = getPhase(recording, recorder.progress);

  const saveAction = useAction(async () => {
    if (!titleField.validate()) return;
    await keepMessage(accountId, recording, titleField.value || defaultTitle);
    returnToList();
  });

  const discard = useConfirmation(async ({ shouldExit }) => {
    await recordings.remove(accountId, recording.fileName);
    saveAction.clearError();
    recorder.selectKind(kind);
    setRecording(null);
    if (shouldExit) returnToList();
  });

  function handleBack() {
    if (phase === "recording") recorder.stopRecording();
    else if (phase === "preview") discard.openDialog({ shouldExit: true });
    else returnToList();
  }

  useBackButton(handleBack, phase !== "setup");

  return {
    handleBack,
    isFirstMessage: messages.length === 0,
    phase,
    previewProps: {
      discardDialog: discard.dialog,
      onRetry: () => discard.openDialog({ shouldExit: false }),
      recording: playableRecording,
      saveAction,
      titleFieldProps: { ...titleField.fieldProps, placeholder: defaultTitle },
    },
    recorder,
  };
}

function getPhase(recording, progress) {
  if (recording) return "preview";
  return progress ? "recording" : "setup";
}
