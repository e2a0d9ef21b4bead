const { port1: nowhere } = new MessageChannel();
nowhere.close();

/**
 * Empties a buffer and gives its memory back at once, where the garbage collector would let 32 MB
 * of them pile up. Node 20 lacks `ArrayBuffer.transfer`, and a closed port drops what it is sent.
 */
export function free({ buffer, length }: Uint8Array): void {
  // A small one is a slice of a pool that others share.
  if (length >= Buffer.poolSize) nowhere.postMessage(null, [buffer as ArrayBuffer]);
}
