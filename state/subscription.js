import { accountStore, currentAccountId } from "./accountStore";
import { callServer } from "./server";
import { readSynced } from "./synced";

/** Has the server check a receipt. Its answer, not the store's, is what opens the app. */
export async function redeemReceipt(receipt) {
  const entitlement = await callServer("POST", "/entitlement", { receipt });
  await accountStore.save(() => ({ entitlement }));
  return entitlement;
}

/** Picks up a renewal, or a purchase that never reached the server, of this account's own. */
export async function renewFromStore(billing) {
  if (!billing || readSynced("entitlement").status === "active") return;
  const purchase = await billing.getEntitlement();
  if (purchase?.accountId === currentAccountId()) await redeemReceipt(purchase.receipt);
}
