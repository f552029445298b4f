import { READY_STEPS, TRIGGERS } from "@leeward/rules/choices";
import { MAX_GOAL_PRICE, MAX_QUIT_REASONS, TEXT_LIMITS } from "@leeward/rules/limits";
import { mergePlan } from "@leeward/rules/plan";
import { eq } from "drizzle-orm";
import { z } from "zod";
import { profiles } from "../db/schema/index.js";
import { nullableText, requiredText } from "../http/fields.js";
import { withUserLocked } from "./accounts.js";
import { findUserWithProfile } from "./profile.js";

const changes = z
  .object({
    checklist: z.partialRecord(z.enum(READY_STEPS), z.boolean()),
    goal: z
      .object({
        name: requiredText(TEXT_LIMITS.goalName),
        price: z.number().positive().max(MAX_GOAL_PRICE),
      })
      .nullable(),
    ifThen: z.partialRecord(z.enum(TRIGGERS), nullableText(TEXT_LIMITS.ifThenPlan)),
    reasons: z.array(requiredText(TEXT_LIMITS.quitReason)).max(MAX_QUIT_REASONS),
  })
  .partial();

export const planRoutes = [
  { method: "get", path: "/plan", access: "signedIn", handle: showPlan },
  { method: "put", path: "/plan", access: "signedIn", body: changes, handle: changePlan },
];

async function showPlan({ caller }, { db }) {
  const { profile } = await findUserWithProfile(db, caller.userId);
  return profile.plan;
}

function changePlan({ body, caller: { userId } }, { db }) {
  return withUserLocked(db, userId, async (tx) => {
    const { profile } = await findUserWithProfile(tx, userId);
    const plan = mergePlan(profile.plan, body);
    await tx.update(profiles).set({ plan }).where(eq(profiles.userId, userId));
    return plan;
  });
}
