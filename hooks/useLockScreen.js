import { useEffect, useEffectEvent, useState } from "react";
import { BackHandler, Keyboard } from "react-native";
import { useBackButton } from "./useBackButton";
import { useHelplines } from "./useHelplines";

/** `view` is "breathing", "helplines", or null for the lock itself. */
export function useLockScreen(unlock) {
  const [view, setView] = useState(null);

  const onLock = useEffectEvent(() => {
    Keyboard.dismiss();
    unlock.run();
  });
  useEffect(() => onLock(), []);
  // Left alone, Android's back button would close the screens beneath the lock.
  useBackButton(() => (view ? setView(null) : BackHandler.exitApp()));

  return { helplines: useHelplines(), onViewChange: setView, unlock, view };
}
