jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keychain', () => {
  const secrets = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
    getGenericPassword: async ({ service }) => secrets.get(service) ?? false,
    setGenericPassword: async (username, password, { service }) =>
      secrets.set(service, { username, password }),
    resetGenericPassword: async ({ service }) => secrets.delete(service),
  };
});
