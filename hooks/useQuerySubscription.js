import { useIsFocused } from "expo-router";
import { refetchStaleQueries } from "../state/queries";
import { useForeground } from "./useForeground";
import { useReconnect } from "./useReconnect";

/**
 * The `subscribed` option of a screen's query. Stale data is refetched when the screen regains
 * focus, the app returns to the foreground or the network reconnects.
 */
export function useQuerySubscription() {
  useForeground(refetchStaleQueries);
  useReconnect(refetchStaleQueries);
  return useIsFocused();
}
