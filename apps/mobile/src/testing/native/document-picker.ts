import { jest } from '@jest/globals';
import type * as Picker from '@react-native-documents/picker';
import { Buffer } from 'node:buffer';
import { disk } from './blob-util';
import { handOver } from './share';

let next: Buffer | undefined;
let picked: Buffer | undefined;

/** Sets what the user picks next. Without it, they close the picker. */
const choose = (bytes: Uint8Array) => void (next = Buffer.from(bytes));

const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' } satisfies Partial<
  typeof Picker.errorCodes
>;
const cancelled = () =>
  Object.assign(new Error('Cancelled'), { code: errorCodes.OPERATION_CANCELED });

async function pick(): Promise<Partial<Picker.DocumentPickerResponse>[]> {
  [picked, next] = [next, undefined];
  if (!picked) throw cancelled();
  return [{ uri: 'content://documents/1', name: 'file', size: picked.length }];
}

const library: Partial<typeof Picker> = {
  isErrorWithCode: (error): error is Error & { code: string } => 'code' in error,
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    disk.files.set(`/cache/a copy/${fileName}`, picked!);
    return [{ status: 'success', sourceUri: uri, localUri: `file:///cache/a%20copy/${fileName}` }];
  },
  async saveDocuments({ sourceUris: [url = ''], fileName = null, mimeType }) {
    if (!handOver('save dialog', url, mimeType)) throw cancelled();
    return [{ uri: 'content://documents/2', name: fileName, error: null }];
  },
};

jest.doMock('@react-native-documents/picker', () => ({ ...library, pick, errorCodes, choose }));
