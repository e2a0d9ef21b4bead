import type { KeyValueFile } from '../store/journaled-storage';

interface FakeFiles {
  open(name: string): KeyValueFile;
  /** Every write after this many more throws, as if the app had been killed. */
  writesLeft: number;
}

export function createFakeFiles(): FakeFiles {
  const disk = new Map<string, Map<string, string>>();
  const spend = (): void => {
    if (files.writesLeft-- <= 0) throw new Error('Killed');
  };
  const files: FakeFiles = {
    writesLeft: Infinity,
    open(name) {
      const data = disk.get(name) ?? disk.set(name, new Map()).get(name)!;
      return {
        getString: (key) => data.get(key),
        getAllKeys: () => [...data.keys()],
        set(key, value) {
          if (typeof value !== 'string') throw new TypeError('Not a string');
          spend();
          data.set(key, value);
        },
        remove(key) {
          spend();
          data.delete(key);
        },
      };
    },
  };
  return files;
}
