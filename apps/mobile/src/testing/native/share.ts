import { jest } from '@jest/globals';
import { Platform } from 'react-native';
import type Share from 'react-native-share';
import { disk } from './blob-util';

/** What left the app, with the file's bytes at that moment. */
const shared: { through: string; url: string; type?: string; bytes?: Uint8Array }[] = [];
const user = { cancels: false };

export function handOver(through: string, url: string, type?: string): boolean {
  if (user.cancels) return false;
  shared.push({ through, url, type, bytes: disk.files.get(url.replace('file://', '')) });
  return true;
}

const library: Pick<typeof Share, 'open'> = {
  // On Android it succeeds only if the receiving app sets a result, which few do.
  open: async ({ url = '', type }) => ({
    success: handOver('share sheet', url, type) && Platform.OS === 'ios',
    message: '',
  }),
};

jest.doMock('react-native-share', () => ({ __esModule: true, default: library, shared, user }));
