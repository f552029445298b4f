import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../context/ServicesContext";
import { applyRemoteDeletion, settleDeletion } from "../state/deletion";
import { useStage } from "../state/stage";
import { useForeground } from "./useForeground";
import { useReconnect } from "./useReconnect";

/**
 * Completes an account deletion that was interrupted on this phone or made on another. An error is
 * not displayed: the next launch, foreground or reconnection retries.
 */
export function useDeletionSync() {
  const services = useServices();
  const isSessionExpired = useStage() === "expired";

  async function syncDeletion() {
    let outcome = await settleDeletion(services);
    if (!outcome && isSessionExpired) outcome = await applyRemoteDeletion(services);
    // The 401 for the deleted account may have opened Sign-in.
    if (outcome === "deleted") router.replace("/start");
  }

  function requestSync() {
    syncDeletion().catch(() => {});
  }

  const onChange = useEffectEvent(requestSync);
  useEffect(() => {
    onChange();
  }, [isSessionExpired]);
  useForeground(requestSync);
  useReconnect(requestSync);
}
