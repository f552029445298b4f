import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { findUnsavedRecording } from "../state/messages";

/** The newest recording file that no message refers to, or null. Reloaded on each focus. */
export function useUnsavedRecording() {
  const { recordings } = useServices();
  const [recording, setRecording] = useState(null);

  useFocusEffect(
    useCallback(() => {
      // A failed directory read loses nothing: the file remains and the next focus retries.
      findUnsavedRecording(recordings).then(setRecording, () => {});
      return () => setRecording(null);
    }, [recordings]),
  );

  return recording;
}
