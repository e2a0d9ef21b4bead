import { jest } from '@jest/globals';
import type * as Mmkv from 'react-native-mmkv';
import { createMockMMKV } from 'react-native-mmkv/lib/createMMKV/createMockMMKV';

const files = new Map<string, Mmkv.MMKV>();
const createMMKV: typeof Mmkv.createMMKV = ({ id } = { id: 'mmkv.default' }) =>
  files.get(id) ?? files.set(id, createMockMMKV({ id })).get(id)!;

jest.doMock('react-native-mmkv', () => ({ createMMKV, files }));
