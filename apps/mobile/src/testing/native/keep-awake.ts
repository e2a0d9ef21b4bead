import { jest } from '@jest/globals';
import type * as KeepAwake from '@sayem314/react-native-keep-awake';

const display = { keptAwake: false };
const library: Partial<typeof KeepAwake> = {
  activateKeepAwake: () => void (display.keptAwake = true),
  deactivateKeepAwake: () => void (display.keptAwake = false),
};

jest.doMock('@sayem314/react-native-keep-awake', () => ({ ...library, display }));
