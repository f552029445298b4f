import { sql } from "drizzle-orm";

/**
 * A query whose single result, `{rows}`, holds the rows of `completeQuery(db.select(fields))` as a
 * JSON array. On the busiest routes this costs less CPU time than Drizzle's mapping of each field.
 * Timestamps in `rows` are ISO 8601 strings.
 */
export function selectJsonRows(db, fields, completeQuery) {
  const aliases = Object.entries(fields).map(([name, field]) => [
    name,
    formatField(field).as(name),
  ]);
  const query = completeQuery(db.select(Object.fromEntries(aliases)));
  return db.select({ rows: sql`coalesce(json_agg(item), '[]')` }).from(query.as("item"));
}

function formatField(field) {
  if (field.dataType !== "date") return sql`${field}`;
  return sql`to_char(${field} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}
