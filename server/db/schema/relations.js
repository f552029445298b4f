import { relations } from "drizzle-orm";
import { profiles, users } from "./accounts.js";
import { attempts, crisisSessions, rituals, slips, testResults } from "./history.js";

export const userRelations = relations(users, ({ many, one }) => ({
  attempts: many(attempts),
  crisisSessions: many(crisisSessions),
  profile: one(profiles),
  rituals: many(rituals),
  slips: many(slips),
  testResults: many(testResults),
}));

export const attemptRelations = belongsToUser(attempts);
export const crisisSessionRelations = belongsToUser(crisisSessions);
export const profileRelations = belongsToUser(profiles);
export const ritualRelations = belongsToUser(rituals);
export const slipRelations = belongsToUser(slips);
export const testResultRelations = belongsToUser(testResults);

function belongsToUser(table) {
  return relations(table, ({ one }) => ({
    user: one(users, { fields: [table.userId], references: [users.id] }),
  }));
}
