/** A value of null deletes its key. */
export type Writes = ReadonlyMap<string, string | null>;

/** What the store needs of a device. */
export interface Storage {
  read(keys: readonly string[]): Promise<(string | undefined)[]>;
  /** All or nothing, even if the app is killed meanwhile. */
  commit(writes: Writes): Promise<void>;
  keys(prefix: string): Promise<string[]>;
  /** Runs `work` while no other window of the app does. */
  exclusive<T>(work: () => Promise<T>): Promise<T>;
}
