import { jest } from '@jest/globals';
import type * as Victory from 'victory-native';

// Mounting a real chart under Jest takes most of a minute. The browser tests check what is drawn.
const victory: Partial<Record<keyof typeof Victory, () => null>> = { CartesianChart: () => null };

jest.doMock('victory-native', () => victory);
jest.doMock('@shopify/react-native-skia', () => ({}));
