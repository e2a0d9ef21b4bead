// A disk in memory. Tests read `disk`, and set `disk.full` to make writes fail.
jest.mock('react-native-blob-util', () => {
  const { Buffer } = require('node:buffer');
  const disk = { files: new Map(), folders: new Set(), full: false };
  const fail = (code, path) => Promise.reject(Object.assign(new Error(path), { code }));
  const under = (path) => [...disk.files.keys()].filter((name) => name.startsWith(`${path}/`));
  const exists = (path) => disk.files.has(path) || disk.folders.has(path);
  const write = async (path, ...pieces) =>
    disk.full ? fail('EUNSPECIFIED', path) : void disk.files.set(path, Buffer.concat(pieces));
  const fs = {
    dirs: {
      CacheDir: '/cache',
      DocumentDir: '/documents',
      LibraryDir: '/library',
      LegacyDownloadDir: '/downloads',
    },
    exists: async (path) => exists(path),
    mkdir: async (path) => (exists(path) ? fail('EEXIST', path) : void disk.folders.add(path)),
    ls: async (path) => under(path).map((name) => name.slice(path.length + 1)),
    writeFile: (path, data, encoding) => write(path, Buffer.from(data, encoding)),
    appendFile: (path, data, encoding) =>
      write(path, disk.files.get(path), Buffer.from(data, encoding)),
    readFile: async (path, encoding) =>
      disk.files.get(path)?.toString(encoding) ?? fail('ENOENT', path),
    async mv(from, to) {
      if (!disk.files.has(from)) return fail('ENOENT', from);
      disk.files.set(to, disk.files.get(from)).delete(from);
    },
    async unlink(path) {
      for (const name of [path, ...under(path)]) disk.files.delete(name);
      disk.folders.delete(path);
    },
  };
  return { __esModule: true, default: { fs }, disk };
});
