import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { t } from "../locales";
import { currentAccountId } from "../state/accountStore";
import { redeemReceipt } from "../state/subscription";
import { useSynced } from "../state/synced";
import { explainWith, ExplainedError } from "../utils/faults";
import { useAction } from "./useAction";

/** `plans` is null while `billing.getPlans()` is pending, and empty if it fails or returns none. */
export function usePaywall() {
  const { billing } = useServices();
  const [plans, setPlans] = useState(null);
  const [selectedPlanId, selectPlan] = useState("annual");
  const [cancelled, setCancelled] = useState(false);
  const [lastAction, setLastAction] = useState(null);
  const selectedPlan = plans?.find(({ id }) => id === selectedPlanId) ?? plans?.[0];

  useEffect(() => {
    if (plans === null)
      Promise.resolve(billing?.getPlans() ?? []).then(setPlans, () => setPlans([]));
  }, [billing, plans]);

  const subscribe = useAction(async () => {
    setLastAction("subscribe");
    const purchase = await billing
      .purchase(selectedPlan.id, currentAccountId())
      .catch(explainWith("paywall.declined"));
    setCancelled(!purchase);
    if (purchase) await redeemReceipt(purchase.receipt).catch(explainWith("paywall.unconfirmed"));
  });

  const restore = useAction(async () => {
    setLastAction("restore");
    const purchase = await billing.restore();
    const entitlement = purchase && (await redeemReceipt(purchase.receipt));
    if (!entitlement || entitlement.status === "expired") {
      throw new ExplainedError(t("paywall.nothingToRestore"));
    }
  });

  const error = lastAction === "restore" ? restore.error : subscribe.error;
  return {
    cancelled: cancelled && !error,
    error,
    lapsed: Boolean(useSynced("entitlement")?.plan),
    plans,
    reload: () => setPlans(null),
    restore: billing && restore,
    selectedPlan,
    selectPlan,
    subscribe,
  };
}
