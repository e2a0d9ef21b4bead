// `shared` lists what reached the share sheet, with the file's bytes at that moment.
jest.mock('react-native-share', () => {
  const { disk } = require('react-native-blob-util');
  const shared = [];
  async function open({ url, type }) {
    shared.push({ url, type, bytes: disk.files.get(url.replace('file://', '')) });
    return { success: true, message: '' };
  }
  return { __esModule: true, default: { open }, shared };
});
