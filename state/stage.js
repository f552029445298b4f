import { accessEndsAt } from "@leeward/rules/entitlement";
import { create, useStore } from "zustand";
import { accountStore } from "./accountStore";
import { useClock } from "./clock";
import { deviceStore } from "./deviceStore";
import { useSynced } from "./synced";

const useHolds = create(() => ({ count: 0 }));

/** Keeps the member's screens open through a 401 or an expiry, until the result is called. */
export function holdMemberStage() {
  useHolds.setState(({ count }) => ({ count: count + 1 }));
  return () => useHolds.setState(({ count }) => ({ count: count - 1 }));
}

/** How far in the user is, which decides the screens that open. */
export function useStage() {
  const held = useHolds(({ count }) => count > 0);
  const session = useStore(deviceStore, ({ records }) => records.session);
  const owner = useStore(accountStore, (state) => state.owner);
  const entitlement = useSynced("entitlement");
  const profile = useSynced("profile");
  const testResults = useSynced("testResults");
  const paid = useClock((now) => now < accessEndsAt(entitlement));

  if (!session) return "guest";
  if (held) return "member";
  if (session.expired || session.accountId !== owner) return "expired";
  if (!profile || !entitlement) return "fetching";
  if (!paid) return "unpaid";
  if (profile.quitAt) return "member";
  return testResults.length > 0 ? "undated" : "untested";
}
