// `choose(bytes)` sets what the user picks next. Without it, they close the picker.
jest.mock('@react-native-documents/picker', () => {
  const { Buffer } = require('node:buffer');
  const { disk } = require('react-native-blob-util');
  let [next, picked] = [null, null];
  return {
    choose: (bytes) => void (next = Buffer.from(bytes)),
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error) => 'code' in error,
    async pick() {
      [picked, next] = [next, null];
      if (!picked) throw Object.assign(new Error('Cancelled'), { code: 'OPERATION_CANCELED' });
      return [{ uri: 'content://documents/1', name: 'file', size: picked.length }];
    },
    async keepLocalCopy({ files: [{ uri, fileName }] }) {
      disk.files.set(`/cache/a copy/${fileName}`, picked);
      return [
        { status: 'success', sourceUri: uri, localUri: `file:///cache/a%20copy/${fileName}` },
      ];
    },
  };
});
