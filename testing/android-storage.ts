const ROW_LIMIT = 2 * 1024 * 1024;

/**
 * AsyncStorage at its worst: Android's size limits, and iOS's way of stopping
 * halfway through a call. `beforeWrite` may throw to fail a write.
 */
export const createStorage = (
  rows = new Map(),
  totalLimit = 6 * 1024 * 1024,
) => {
  const size = (text = "") => Buffer.byteLength(text);
  const storage = {
    rows,
    beforeWrite: () => {},
    getAllKeys: async () => [...rows.keys()],
    async multiGet(keys) {
      if (keys.some((key) => size(rows.get(key)) > ROW_LIMIT))
        throw new Error("Row too big to fit into CursorWindow");
      return keys.map((key) => [key, rows.get(key) ?? null]);
    },
    async multiSet(entries) {
      let total = [...rows.values()].reduce((sum, row) => sum + size(row), 0);
      for (const [key, value] of entries) {
        storage.beforeWrite();
        total += size(value) - size(rows.get(key));
        if (total > totalLimit)
          throw new Error("database or disk is full (code 13 SQLITE_FULL)");
        rows.set(key, value);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        storage.beforeWrite();
        rows.delete(key);
      }
    },
  };
  return storage;
};
