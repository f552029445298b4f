import { eq, sql } from "drizzle-orm";
import { z } from "zod";
import { entitlements } from "../db/schema/index.js";
import { ApiError, throwUnavailable } from "../http/errors.js";
import { withUserLocked } from "./accounts.js";

const purchaseInput = z.object({ receipt: z.string().min(1) });

export const entitlementRoutes = [
  {
    method: "get",
    path: "/entitlement",
    access: "signedIn",
    handle: ({ caller }) => describeEntitlement(caller.entitlement),
  },
  { method: "post", path: "/entitlement", access: "signedIn", body: purchaseInput, handle: redeem },
];

export function isLive({ expiresAt, status }) {
  return (status === "active" || status === "grace") && expiresAt.getTime() > Date.now();
}

export function describeEntitlement(entitlement) {
  const { expiresAt, plan, status } = entitlement;
  return { expiresAt, plan, status: isLive(entitlement) ? status : "expired" };
}

async function redeem({ body, caller }, { db, limit, receipts }) {
  await limit("receiptsByUser", caller.userId);
  const checked = await receipts?.check(body.receipt).catch(throwUnavailable);
  if (!checked) throw new ApiError("receipt_not_accepted");

  const { expiresAt, originalTransactionId, plan, status } = checked;
  const purchase = { expiresAt, originalTransactionId, plan, status };
  return describeEntitlement(
    await withUserLocked(db, caller.userId, (tx) => movePurchase(tx, purchase, caller.userId)),
  );
}

async function movePurchase(tx, purchase, userId) {
  const { originalTransactionId } = purchase;
  // Two accounts that restore one purchase at once take turns.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${originalTransactionId}))`);

  // The receipt of some older subscription must not end the one that is running.
  const [held] = await tx.select().from(entitlements).where(eq(entitlements.userId, userId));
  const holdsAnother = held && held.originalTransactionId !== originalTransactionId;
  if (holdsAnother && isLive(held) && !isLive(purchase)) return held;

  await tx
    .delete(entitlements)
    .where(eq(entitlements.originalTransactionId, originalTransactionId));
  await tx
    .insert(entitlements)
    .values({ ...purchase, userId })
    .onConflictDoUpdate({ set: purchase, target: entitlements.userId });
  return purchase;
}
