import { jest } from '@jest/globals';

// These libraries ship their own fakes.
jest.doMock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);
jest.requireActual('@shopify/flash-list/jestSetup');
