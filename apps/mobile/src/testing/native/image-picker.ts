import { jest } from '@jest/globals';
import type * as ImagePicker from 'react-native-image-picker';

const launchImageLibrary = jest.fn<typeof ImagePicker.launchImageLibrary>(async () => ({
  didCancel: true,
}));

jest.doMock('react-native-image-picker', () => ({ launchImageLibrary }));
