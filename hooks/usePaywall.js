import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesContext";
import { t } from "../locales";
import { currentAccountId } from "../state/accountStore";
import { redeemReceipt } from "../state/subscription";
import { useSynced } from "../state/synced";
import { explainWith, ExplainedError } from "../utils/faults";
import { useAction } from "./useAction";

/** `plans` is null while the store is asked, and empty if it has none to give. */
export function usePaywall() {
  const { billing } = useServices();
  const [plans, setPlans] = useState(null);
  const [chosenId, choose] = useState("annual");
  const [cancelled, setCancelled] = useState(false);
  const chosen = plans?.find(({ id }) => id === chosenId) ?? plans?.[0];

  useEffect(() => {
    if (plans === null)
      Promise.resolve(billing?.getPlans() ?? []).then(setPlans, () => setPlans([]));
  }, [billing, plans]);

  const subscribe = useAction(async () => {
    restore.clearError();
    const purchase = await billing
      .purchase(chosen.id, currentAccountId())
      .catch(explainWith("paywall.declined"));
    setCancelled(!purchase);
    if (purchase) await redeemReceipt(purchase.receipt).catch(explainWith("paywall.unconfirmed"));
  });

  const restore = useAction(async () => {
    subscribe.clearError();
    const purchase = await billing.restore();
    const entitlement = purchase && (await redeemReceipt(purchase.receipt));
    if (!entitlement || entitlement.status === "expired") {
      throw new ExplainedError(t("paywall.nothingToRestore"));
    }
  });

  return {
    cancelled: cancelled && !subscribe.error,
    choose,
    chosen,
    lapsed: Boolean(useSynced("entitlement")?.plan),
    plans,
    reload: () => setPlans(null),
    restore: billing && restore,
    subscribe,
  };
}
