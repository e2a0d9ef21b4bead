import type { Refusal } from '../store/command';

class FileRefused extends Error {
  constructor(readonly refusal: Refusal) {
    super(refusal.refused);
  }
}

/** Stops the reading of a file from any depth. `orRefusal` turns it back into a value. */
export function refuse<No extends Refusal>(refusal: No): never {
  throw new FileRefused(refusal);
}

export async function orRefusal<T, No extends Refusal>(read: () => Promise<T>): Promise<T | No> {
  try {
    return await read();
  } catch (error) {
    if (error instanceof FileRefused) return error.refusal as No;
    throw error;
  }
}

/** Runs a library's step on a stranger's bytes. Whatever it throws becomes a refusal. */
export function attempt<T>(step: () => T, refusalFor: (error: unknown) => Refusal): T {
  try {
    return step();
  } catch (error) {
    if (error instanceof FileRefused) throw error;
    return refuse(refusalFor(error));
  }
}
