import { useFocusEffect } from "expo-router";
import { useCallback, useRef, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { t } from "../locales";
import { RecordingFault } from "../services/recordingFaults";
import { runWithSystemUi } from "../state/lock";
import { ExplainedError } from "../utils/faults";
import { useAction } from "./useAction";
import { useMediaPermissions } from "./useMediaPermissions";

/**
 * Requests permissions and records audio or video for `accountId`. `onRecord` receives the
 * recording, or null if the user cancelled the camera.
 */
export function useRecorder(accountId, onRecord) {
  const { recordings } = useServices();
  const permissions = useMediaPermissions();
  const [kind, setKind] = useState("video");
  const [progress, setProgress] = useState(null);
  const abortControllerRef = useRef(null);
  const stopRecording = useCallback(() => abortControllerRef.current?.abort(), []);

  // The cleanup releases the microphone when this screen loses focus.
  useFocusEffect(useCallback(() => stopRecording, [stopRecording]));

  function recordMedia(signal) {
    if (kind === "video") return runWithSystemUi(() => recordings.recordVideo(accountId));
    return recordings.recordAudio(accountId, { onProgress: setProgress, signal });
  }

  const startAction = useAction(async () => {
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const isGranted = await permissions.requestPermissions(kind);
    if (!isGranted || signal.aborted) return;
    try {
      onRecord(await recordMedia(signal));
    } catch (error) {
      const code = error instanceof RecordingFault ? error.code : "broken";
      throw new ExplainedError(t(`messages.errors.${code}`), { cause: error });
    } finally {
      setProgress(null);
    }
  });

  function selectKind(nextKind) {
    permissions.clearDenial();
    startAction.clearError();
    setKind(nextKind);
  }

  return { kind, permissions, progress, selectKind, startAction, stopRecording };
}
