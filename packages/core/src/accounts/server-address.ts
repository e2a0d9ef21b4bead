import { defineSlot } from '../store/slot';

/** The server that the user chose on a phone, in place of the one that the app was built with. */
export const chosenServer = defineSlot<string | null>('chosenServer', null, 'device');

export type AddressProblem = 'address-invalid' | 'address-insecure';

// React Native's URL is only a part of the standard's, and accepts almost anything.
const ADDRESS = /^(https?):\/\/([a-z\d]([a-z\d.-]*[a-z\d])?|\[[\da-f:]+\])(:\d{1,5})?\/*$/;

/** A scheme, a host and a port. Without a scheme it is HTTPS. */
export function readServerAddress(
  typed: string,
  allowHttp: boolean,
): { origin: string; problem?: undefined } | { problem: AddressProblem } {
  const text = typed.normalize('NFKC').trim().toLowerCase();
  const match = ADDRESS.exec(text.includes('://') ? text : `https://${text}`);
  if (!match || text.length > 300) return { problem: 'address-invalid' };
  if (match[1] === 'http' && !allowHttp) return { problem: 'address-insecure' };
  return { origin: match[0].replace(/\/+$/, '') };
}
