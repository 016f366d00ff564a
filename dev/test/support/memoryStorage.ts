/** Device storage that can be made to fail, as a full disk does. */
export function createMemoryStorage() {
  const values = new Map<string, string>();
  const storage = {
    values,
    isFull: false,
    listKeys: async () => [...values.keys()],
    read: async (keys) => keys.map((key) => values.get(key) ?? null),
    async write(entries) {
      if (storage.isFull) throw new Error('database or disk is full');
      for (const [key, value] of entries) values.set(key, value);
    },
    async remove(keys) {
      for (const key of keys) values.delete(key);
    },
  };
  return storage;
}
