import { relations } from "drizzle-orm";
import { profiles, users } from "./accounts.js";
import { slips, testResults } from "./history.js";

export const userRelations = relations(users, ({ many, one }) => ({
  profile: one(profiles),
  slips: many(slips),
  testResults: many(testResults),
}));

export const profileRelations = belongsToUser(profiles);
export const slipRelations = belongsToUser(slips);
export const testResultRelations = belongsToUser(testResults);

function belongsToUser(table) {
  return relations(table, ({ one }) => ({
    user: one(users, { fields: [table.userId], references: [users.id] }),
  }));
}
