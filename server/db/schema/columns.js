import { sql } from "drizzle-orm";
import { timestamp } from "drizzle-orm/pg-core";

/** Milliseconds, as in JavaScript, so that an instant survives the trip through a cursor. */
export function instant() {
  return timestamp({ precision: 3, withTimezone: true });
}

export function creationTime() {
  return instant().notNull().defaultNow();
}

export function within(column, lowest, highest) {
  return sql`${column} between ${lowest} and ${highest}`.inlineParams();
}

export function lengthWithin(column, longest) {
  return within(sql`char_length(${column})`, 1, longest);
}
