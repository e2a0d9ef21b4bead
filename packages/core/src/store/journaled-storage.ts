import type { Storage } from './storage';

/** A key-value file without transactions, such as an MMKV instance. Each single write is atomic. */
export interface KeyValueFile {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
  getAllKeys(): string[];
}

type Entries = [key: string, value: string | null][];

const MAIN = 'main';
const JOURNAL = '#journal';
const FILES = '#files';

/** MMKV checks a whole file on opening, so history lives in files that open on demand. */
function fileNameOf(key: string): string {
  const [, year, shelf] = /\/(\d{4})-\d\d$|\/shelf\/(\w{3})\w?$/.exec(key) ?? [];
  if (year) return `year-${year}`;
  if (shelf) return `shelf-${shelf}`;
  return key.includes('/large/') ? 'large' : MAIN;
}

/** Makes commits atomic by first writing what they replace to one key, and undoing an unfinished one. */
export function createJournaledStorage(openFile: (name: string) => KeyValueFile): Storage {
  const opened = new Map<string, KeyValueFile>();
  const file = (name: string): KeyValueFile =>
    opened.get(name) ?? opened.set(name, openFile(name)).get(name)!;
  const fileNames = (): string[] => file(MAIN).getString(FILES)?.split(' ') ?? [MAIN];
  const get = (key: string): string | undefined => file(fileNameOf(key)).getString(key);

  function finish(entries: Entries): void {
    for (const [key, value] of entries) {
      if (value === null) file(fileNameOf(key)).remove(key);
      else file(fileNameOf(key)).set(key, value);
    }
    file(MAIN).remove(JOURNAL);
  }

  // Undoing, not replaying: a commit that was reported as failed must not appear later.
  function recover(): void {
    const journal = file(MAIN).getString(JOURNAL);
    if (journal !== undefined) finish(JSON.parse(journal) as Entries);
  }

  return {
    async read(keys) {
      recover();
      return keys.map(get);
    },
    async commit(writes) {
      recover();
      const keys = [...writes.keys()];
      const names = new Set([...fileNames(), ...keys.map(fileNameOf)]);
      if (names.size > fileNames().length) file(MAIN).set(FILES, [...names].join(' '));
      file(MAIN).set(JOURNAL, JSON.stringify(keys.map((key) => [key, get(key) ?? null])));
      finish([...writes]);
    },
    async keys(prefix) {
      recover();
      return fileNames()
        .flatMap((name) => file(name).getAllKeys())
        .filter((key) => key.startsWith(prefix) && key !== FILES);
    },
    exclusive: (work) => work(),
  };
}
