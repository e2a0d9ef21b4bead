import { jest } from '@jest/globals';
import type * as Haptics from 'react-native-haptic-feedback';
import type * as Keychain from 'react-native-keychain';

const haptics: Partial<typeof Haptics> = { trigger: jest.fn() };

const storage = 'keychain' as Keychain.STORAGE_TYPE;
const secrets = new Map<string, Keychain.UserCredentials>();
const ACCESSIBLE: Partial<Record<keyof typeof Keychain.ACCESSIBLE, `${Keychain.ACCESSIBLE}`>> = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly',
};
const keychain: Partial<typeof Keychain> = {
  getGenericPassword: async ({ service = '' } = {}) => secrets.get(service) ?? false,
  async setGenericPassword(username, password, { service = '' } = {}) {
    secrets.set(service, { username, password, service, storage });
    return { service, storage };
  },
  resetGenericPassword: async ({ service = '' } = {}) => secrets.delete(service),
};

jest.doMock('react-native-get-random-values', () => ({}));
jest.doMock('react-native-haptic-feedback', () => haptics);
jest.doMock('react-native-keychain', () => ({ ...keychain, ACCESSIBLE }));
jest.doMock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
