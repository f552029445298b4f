import { sql } from "drizzle-orm";
import { z } from "zod";
import { given } from "../db/statements.js";
import { id, instant, parsedBy } from "./fields.js";

const NIL_ID = "00000000-0000-0000-0000-000000000000";

export const timeKey = z.object({ at: instant, id });
export const BEFORE_ALL = { at: "-infinity", id: NIL_ID };

export const newestFirst = pageQuery(timeKey, { at: "infinity", id: NIL_ID });
export const oldestFirst = pageQuery(timeKey, BEFORE_ALL);

/** A list's query string. Its cursor holds the sort key of the last row seen, or else `start`. */
export function pageQuery(key, start) {
  function decode(cursor) {
    return cursor ? key.parse(JSON.parse(Buffer.from(cursor, "base64url"))) : start;
  }
  return z.object({ cursor: parsedBy(decode, "is not a cursor of this list").default(start) });
}

export function encodeCursor(key) {
  return Buffer.from(JSON.stringify(key)).toString("base64url");
}

/** Takes up to `size + 1` rows: the extra one shows that there is a next page. */
export function pageOf(rows, size, keyOf = creationKeyOf) {
  const items = rows.slice(0, size);
  return { items, next: rows.length > size ? encodeCursor(keyOf(items.at(-1))) : null };
}

export function olderThanCursor(timeColumn, idColumn) {
  return sql`(${timeColumn}, ${idColumn}) < (${given("at")}, ${given("id")})`;
}

export function newerThanCursor(timeColumn, idColumn) {
  return sql`(${timeColumn}, ${idColumn}) > (${given("at")}, ${given("id")})`;
}

function creationKeyOf(row) {
  return { at: row.createdAt, id: row.id };
}
