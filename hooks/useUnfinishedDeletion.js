import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../context/ServicesContext";
import { settleDeletion } from "../state/deletion";
import { useForeground } from "./useForeground";
import { useReconnect } from "./useReconnect";

export function useUnfinishedDeletion() {
  const services = useServices();

  async function settle() {
    const outcome = await settleDeletion(services).catch(() => null);
    // The sync beside this one meets a 401, which may have opened Sign-in.
    if (outcome === "deleted") router.replace("/start");
  }

  const onLaunch = useEffectEvent(settle);
  useEffect(() => {
    onLaunch();
  }, []);
  useForeground(settle);
  useReconnect(settle);
}
