import { and, asc, eq, getTableName, gt } from "drizzle-orm";
import { z } from "zod";
import { columnsOf, given, prepared } from "../db/statements.js";
import { pageOf, pageQuery } from "../http/paging.js";
import { describeRecord, notDeleted } from "./kinds.js";

const PAGE_SIZE = 200;

export const afterRevision = pageQuery(z.int().min(0), 0);

/** The route that lists one kind of record, in the order in which they were last written. */
export function listRoute(path, { fields, table }) {
  const selectPage = prepared(`list_${getTableName(table)}`, (db) =>
    db
      .select({ record: columnsOf(table, fields), revision: table.revision })
      .from(table)
      .where(
        and(
          eq(table.userId, given("userId")),
          gt(table.revision, given("after")),
          notDeleted(table),
        ),
      )
      .orderBy(asc(table.revision))
      .limit(PAGE_SIZE + 1),
  );

  async function handle({ caller, query }, { db }) {
    const rows = await selectPage(db, { after: query.cursor, userId: caller.userId });
    const { items, next } = pageOf(rows, PAGE_SIZE, (row) => row.revision);
    return { items: items.map(({ record }) => describeRecord(record)), next };
  }

  return { method: "get", path, access: "signedIn", query: afterRevision, handle };
}
