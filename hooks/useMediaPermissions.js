import { useState } from "react";

import { useServices } from "../context/ServicesContext";
import { runWithSystemUi } from "../state/lock";
import { useAction } from "./useAction";
import { useForeground } from "./useForeground";

// The microphone is requested first, so a denied camera implies that audio can be recorded.
const SENSORS_BY_KIND = { audio: ["microphone"], video: ["microphone", "camera"] };

export function useMediaPermissions() {
  const { openSystemSettings, recordings } = useServices();
  const [deniedSensor, setDeniedSensor] = useState(null);
  const openSettingsAction = useAction(openSystemSettings);

  function clearDenial() {
    setDeniedSensor(null);
  }

  useForeground(async () => {
    if (deniedSensor && (await recordings.getPermission(deniedSensor)) === "granted") clearDenial();
  });

  /** Resolves to true if every permission that `kind` requires is granted. */
  async function requestPermissions(kind) {
    for (const sensor of SENSORS_BY_KIND[kind]) {
      const status = await runWithSystemUi(() => recordings.requestPermission(sensor));
      if (status !== "granted") {
        setDeniedSensor(sensor);
        return false;
      }
    }
    return true;
  }

  return { clearDenial, deniedSensor, openSettingsAction, requestPermissions };
}
