/** The synced lists: the field that identifies a row, and the one that orders them, oldest first. */
export const COLLECTIONS = {
  attempts: { key: "id", order: "startedAt" },
  crisisSessions: { key: "id", order: "startedAt" },
  rituals: { key: "date", order: "date" },
  slips: { key: "id", order: "at" },
  testResults: { key: "id", order: "createdAt" },
};

/** The list with each change merged into its row by field, and deleted rows left out. */
export function mergeRows(name, rows, changes) {
  const { key, order } = COLLECTIONS[name];
  const merged = new Map(rows.map((row) => [row[key], row]));
  for (const change of changes) {
    if (change.deletedAt) merged.delete(change[key]);
    else merged.set(change[key], { ...merged.get(change[key]), ...change });
  }
  return [...merged.values()].sort((first, second) => (first[order] < second[order] ? -1 : 1));
}
