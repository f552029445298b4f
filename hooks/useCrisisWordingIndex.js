import { buildNextIndexChunk } from "@leeward/rules/crisisWording";
import { useEffect } from "react";

/** Builds the phrase index in idle time, so that the first findCrisisWording call is fast. */
export function useCrisisWordingIndex() {
  useEffect(() => {
    let callbackId = requestIdleCallback(buildChunk);

    // One chunk per callback, so that a keystroke never waits for more than one.
    function buildChunk() {
      if (buildNextIndexChunk()) callbackId = requestIdleCallback(buildChunk);
    }

    return () => cancelIdleCallback(callbackId);
  }, []);
}
