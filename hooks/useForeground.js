import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

export function useForeground(onReturn) {
  const onChange = useEffectEvent((state) => {
    if (state === "active") onReturn();
  });

  useEffect(() => {
    const subscription = AppState.addEventListener("change", onChange);
    return () => subscription.remove();
  }, []);
}
