import { jest } from '@jest/globals';
import { Buffer } from 'node:buffer';
import type { FS } from 'react-native-blob-util';

/** A disk in memory. Tests read it, and set `full` to make writes fail. */
export const disk = { files: new Map<string, Buffer>(), folders: new Set<string>(), full: false };

const fail = (code: string, path: string) =>
  Promise.reject(Object.assign(new Error(path), { code }));
const under = (path: string) =>
  [...disk.files.keys()].filter((name) => name.startsWith(`${path}/`));
const exists = (path: string) => disk.files.has(path) || disk.folders.has(path);

async function write(path: string, before: Buffer | undefined, data: unknown, encoding = 'utf8') {
  if (disk.full) return fail('EUNSPECIFIED', path);
  const bytes = Buffer.from(data as string, encoding as BufferEncoding);
  disk.files.set(path, before ? Buffer.concat([before, bytes]) : bytes);
  return bytes.length;
}

const dirs: Partial<FS['dirs']> = {
  CacheDir: '/cache',
  DocumentDir: '/documents',
  LibraryDir: '/library',
  LegacyDownloadDir: '/downloads',
};

const fs: Partial<FS> = {
  exists: async (path) => exists(path),
  mkdir: async (path) => (exists(path) ? fail('EEXIST', path) : void disk.folders.add(path)),
  ls: async (path) => under(path).map((name) => name.slice(path.length + 1)),
  writeFile: async (path, data, encoding) => void (await write(path, undefined, data, encoding)),
  appendFile: (path, data, encoding) => write(path, disk.files.get(path), data, encoding),
  readFile: async (path, encoding) =>
    disk.files.get(path)?.toString(encoding) ?? fail('ENOENT', path),
  async mv(from, to) {
    const bytes = disk.files.get(from);
    return bytes ? disk.files.set(to, bytes).delete(from) : fail('ENOENT', from);
  },
  async unlink(path) {
    for (const name of [path, ...under(path)]) disk.files.delete(name);
    disk.folders.delete(path);
  },
};

jest.doMock('react-native-blob-util', () => ({
  __esModule: true,
  default: { fs: { ...fs, dirs } },
  disk,
}));
