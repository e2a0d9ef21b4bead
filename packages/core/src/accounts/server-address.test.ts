import { expect, test } from 'vitest';
import { readServerAddress } from './server-address';

test.each([
  [' Focus.Example.com/ ', { origin: 'https://focus.example.com' }],
  ['https：//focus.example.com:8443', { origin: 'https://focus.example.com:8443' }],
  ['https://[::1]:4747', { origin: 'https://[::1]:4747' }],
  ['http://focus.example.com', { problem: 'address-insecure' }],
  ['https://focus.example.com@other.example', { problem: 'address-invalid' }],
  ['https://focus.example.com/?a=1', { problem: 'address-invalid' }],
  ['ftp://focus.example.com', { problem: 'address-invalid' }],
  ['two words', { problem: 'address-invalid' }],
])('%j is read as %j', (typed, read) => expect(readServerAddress(typed, false)).toEqual(read));

test('development allows plain HTTP', () => {
  expect(readServerAddress('http://10.0.2.2:4747', true)).toEqual({
    origin: 'http://10.0.2.2:4747',
  });
});
