import { SECOND_MS } from "@leeward/rules/time";
import { useIsFocused } from "expo-router";
import { use, useCallback, useEffect, useState, useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { CoveredContext } from "../../context/CoveredContext";

const POLL_INTERVAL_MS = 100;

function subscribeToAppState(onChange) {
  const subscription = AppState.addEventListener("change", onChange);
  return () => subscription.remove();
}

function useIsScreenVisible() {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isCovered = use(CoveredContext);
  return useIsFocused() && appState !== "background" && !isCovered;
}

/**
 * Controls an expo-audio or expo-video `player`. Playback and the `startAfterSec` countdown are
 * paused while the screen is hidden or `active` is false.
 */
export function usePlayback(player, { active = true, isPlaying, startAfterSec = null }) {
  const [countdownSec, setCountdownSec] = useState(startAfterSec);
  const [positionSec, setPositionSec] = useState(0);
  const [hasStartError, setHasStartError] = useState(false);
  const canPlay = useIsScreenVisible() && active;
  const isRunning = isPlaying || countdownSec !== null;

  const startPlayback = useCallback(() => {
    try {
      player.play();
      setHasStartError(false);
    } catch {
      // On iOS, expo-audio throws when it cannot activate the audio session, as during a call.
      setHasStartError(true);
    }
  }, [player]);

  useEffect(() => {
    if (countdownSec === null || !canPlay) return undefined;
    function advanceCountdown() {
      const isLastTick = countdownSec <= 1;
      setCountdownSec(isLastTick ? null : countdownSec - 1);
      if (isLastTick) startPlayback();
    }
    const timeoutId = setTimeout(advanceCountdown, countdownSec === 0 ? 0 : SECOND_MS);
    return () => clearTimeout(timeoutId);
  }, [canPlay, countdownSec, startPlayback]);

  // Depends on `isPlaying` because both libraries resume playback when the app is foregrounded.
  useEffect(() => {
    if (isPlaying && !canPlay) player.pause();
  }, [canPlay, isPlaying, player]);

  useEffect(() => {
    if (!canPlay) return undefined;
    const intervalId = setInterval(() => setPositionSec(player.currentTime), POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [canPlay, player]);

  function togglePlayback() {
    setCountdownSec(null);
    if (isRunning) player.pause();
    else startPlayback();
  }

  return { countdownSec, hasStartError, isRunning, positionSec, togglePlayback };
}
