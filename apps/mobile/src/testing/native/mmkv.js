jest.mock('react-native-mmkv', () => {
  const { createMockMMKV } = require('react-native-mmkv/lib/createMMKV/createMockMMKV');
  const files = new Map();
  return {
    files,
    createMMKV: ({ id }) => files.get(id) ?? files.set(id, createMockMMKV({ id })).get(id),
  };
});
