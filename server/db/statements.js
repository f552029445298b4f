import { sql } from "drizzle-orm";

/** A value that is given when a prepared statement runs. */
export const given = sql.placeholder;

/**
 * A prepared statement, as a function `(db, values)`. Its SQL is built once for the pool and once
 * for each connection that runs it in a transaction.
 */
export function prepared(name, build) {
  const statements = new WeakMap();
  return (db, values) => {
    if (!statements.has(db)) statements.set(db, build(db).prepare(name));
    return statements.get(db).execute(values);
  };
}

/** Values for an insert, each given under its column's name. */
export function givenValues(...names) {
  return Object.fromEntries(names.map((name) => [name, given(name)]));
}

export function columnsOf(table, names) {
  return Object.fromEntries(names.map((name) => [name, table[name]]));
}

/** By the database's clock, which all server processes share. */
export function fromNow(milliseconds) {
  return sql`now() + ${milliseconds} * interval '1 millisecond'`.inlineParams();
}
