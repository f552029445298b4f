import { addNetworkStateListener } from "expo-network";
import { useEffect, useEffectEvent } from "react";

export function useReconnect(onReconnect) {
  const onChange = useEffectEvent(({ isConnected }) => {
    if (isConnected) onReconnect();
  });

  useEffect(() => {
    const subscription = addNetworkStateListener(onChange);
    return () => subscription.remove();
  }, []);
}
