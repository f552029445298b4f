import { and, eq, getTableName, sql } from "drizzle-orm";
import { users } from "../db/schema/index.js";
import { columnsOf, given, prepared } from "../db/statements.js";
import { describeRecord, notDeleted } from "./kinds.js";

/**
 * Every write to history takes its user's next revision in the same statement. That locks the
 * user's row until the commit, so revisions become visible in order and a sync cursor can never
 * step over a write that is still on its way, as a timestamp or a sequence could.
 */
function withNextRevision(db) {
  const next = db.$with("next").as(
    db
      .update(users)
      .set({ revision: sql`${users.revision} + 1` })
      .where(eq(users.id, given("userId")))
      .returning({ revision: users.revision }),
  );
  // With the account just deleted there is no revision, and the foreign key refuses the row.
  return { revision: sql`coalesce((select revision from ${next}), 0)`, writer: db.with(next) };
}

/**
 * A handler that inserts its body as a record and replies with what is stored. If the key is
 * taken, `onRepeat` is applied to the record that is there, so by default a replay changes nothing.
 */
export function recordSaver({ fields, key = "id", table }, { onRepeat, values }) {
  const upsert = prepared(`save_${getTableName(table)}`, (db) => {
    const { revision, writer } = withNextRevision(db);
    return writer
      .insert(table)
      .values({ ...values, id: given("id"), revision, userId: given("userId") })
      .onConflictDoUpdate({
        set: { ...onRepeat, revision: sql`excluded.revision` },
        target: [table.userId, table[key]],
      })
      .returning(columnsOf(table, fields));
  });

  return async function save({ body, caller }, { db }) {
    const [saved] = await upsert(db, { ...body, userId: caller.userId });
    return describeRecord(saved);
  };
}

/** A handler that changes a record. One that is gone is no error: another phone deleted it. */
export function recordChanger(name, { key = "id", table }, changes) {
  const update = prepared(name, (db) => {
    const { revision, writer } = withNextRevision(db);
    return writer
      .update(table)
      .set({ ...changes, revision })
      .where(and(eq(table.userId, given("userId")), eq(table[key], given(key)), notDeleted(table)));
  });

  return async function change({ body, caller, params }, { db }) {
    await update(db, { ...body, ...params, userId: caller.userId });
  };
}

export function recordEraser(kind) {
  const blanks = kind.fields.filter((field) => field !== "id").map((field) => [field, null]);
  const erased = { ...Object.fromEntries(blanks), deletedAt: sql`now()` };
  return recordChanger(`erase_${getTableName(kind.table)}`, kind, erased);
}
