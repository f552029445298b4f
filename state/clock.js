import { SECOND_MS } from "@leeward/rules/time";
import { useSyncExternalStore } from "react";
import { AppState } from "react-native";
import { useShallow } from "zustand/shallow";

const listeners = new Set();
let timer;
let foreground;

/** `select(now)`, checked each second. The caller redraws only when the result changes. */
export function useClock(select) {
  const selectStably = useShallow(select);
  return useSyncExternalStore(subscribe, () => selectStably(Date.now()));
}

function subscribe(listener) {
  if (listeners.size === 0) {
    timer = setInterval(tick, SECOND_MS);
    foreground = AppState.addEventListener("change", tick);
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) {
      clearInterval(timer);
      foreground.remove();
    }
  };
}

function tick() {
  listeners.forEach((listener) => listener());
}
