import { SECOND_MS } from "@leeward/rules/time";
import { useIsFocused } from "expo-router";
import { use, useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { CoveredContext } from "../../context/CoveredContext";

const POLL_MS = 100;

function watchAppState(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function useInSight() {
  const away = useSyncExternalStore(watchAppState, () => AppState.currentState === "background");
  const covered = use(CoveredContext);
  return useIsFocused() && !away && !covered;
}

/** Drives an expo-audio or expo-video player. It is only ever heard while it can be seen. */
export function useTransport(player, playing, startAfterSec = null) {
  const [countdown, setCountdown] = useState(startAfterSec);
  const [positionSec, setPositionSec] = useState(0);
  const inSight = useInSight();
  if (!inSight && countdown !== null) setCountdown(null);
  const running = playing || countdown > 0;

  useEffect(() => {
    if (countdown === 0) player.play();
    if (!countdown) return undefined;
    const tick = setTimeout(setCountdown, SECOND_MS, countdown - 1);
    return () => clearTimeout(tick);
  }, [countdown, player]);

  // The libraries resume by themselves on return to the app, hence `playing` here.
  useEffect(() => {
    if (playing && !inSight) player.pause();
  }, [inSight, player, playing]);

  useEffect(() => {
    if (!inSight) return undefined;
    const poll = setInterval(() => setPositionSec(player.currentTime), POLL_MS);
    return () => clearInterval(poll);
  }, [inSight, player]);

  function toggle() {
    setCountdown(null);
    if (running) player.pause();
    else player.play();
  }

  return { countdown, positionSec, running, toggle };
}
