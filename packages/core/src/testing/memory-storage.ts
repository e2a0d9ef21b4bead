import type { Storage } from '../store/storage';

interface MemoryStorage extends Storage {
  data: Map<string, string>;
  /** Every key that was read and found, in order. */
  reads: string[];
}

export function createMemoryStorage(data = new Map<string, string>()): MemoryStorage {
  const reads: string[] = [];
  return {
    data,
    reads,
    async read(keys) {
      reads.push(...keys.filter((key) => data.has(key)));
      return keys.map((key) => data.get(key));
    },
    async commit(writes) {
      for (const [key, value] of writes) {
        if (value === null) data.delete(key);
        else data.set(key, value);
      }
    },
    keys: async (prefix) => [...data.keys()].filter((key) => key.startsWith(prefix)),
    exclusive: (work) => work(),
  };
}
