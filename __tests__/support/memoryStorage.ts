const sizeOf = (entries: Record<string, string>) => Object.entries(entries).flat().join('').length;

/**
 * A stand-in for async-storage that can fail on demand. Like the real one, a `setMany` lands whole
 * or not at all, and every call takes effect later than it is made.
 */
export function createMemoryStorage(initial: Record<string, string> = {}) {
  const values = new Map(Object.entries(initial));

  async function write(change: () => void) {
    await Promise.resolve();
    storage.writeAttempts += 1;
    if (storage.failingWrites > 0) {
      storage.failingWrites -= 1;
      throw new Error('The write failed');
    }
    change();
  }

  function read() {
    if (storage.failingReads > 0) {
      storage.failingReads -= 1;
      throw new Error('The disk is busy');
    }
  }

  function set(entries: Record<string, string>) {
    if (storage.room < Infinity && sizeOf({...storage.snapshot(), ...entries}) > storage.room) {
      throw new Error('The disk is full');
    }
    Object.entries(entries).forEach(([key, value]) => values.set(key, value));
  }

  const storage = {
    values,
    /** How many of the coming writes fail. Infinity fails them all. */
    failingWrites: 0,
    writeAttempts: 0,
    /** How many of the coming reads and listings fail. */
    failingReads: 0,
    /** How many characters it can hold. */
    room: Infinity,
    unreadableKeys: new Set<string>(),
    isListable: true,

    getItem: async (key: string) => {
      read();
      if (storage.unreadableKeys.has(key)) {
        throw new Error('Row too big');
      }
      return values.get(key) ?? null;
    },
    getAllKeys: async () => {
      read();
      if (!storage.isListable) {
        throw new Error('The database could not be opened');
      }
      return [...values.keys()].sort();
    },
    setItem: (key: string, value: string) => write(() => set({[key]: value})),
    setMany: (entries: Record<string, string>) => write(() => set(entries)),
    removeMany: (keys: string[]) => write(() => keys.forEach(key => values.delete(key))),
    clear: () => write(() => values.clear()),

    size: () => sizeOf(storage.snapshot()),
    snapshot: () => Object.fromEntries(values),
    json: (key: string) => JSON.parse(String(values.get(key))),
  };
  return storage;
}
