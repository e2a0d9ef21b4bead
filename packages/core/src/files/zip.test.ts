import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { bytesOf, QUIET } from '../testing/exports';
import { createRandom } from '../testing/random';
import { readZip, writeZip } from './zip';

// Like Java's zips, and so Loop's, these state each entry's size only after its bytes.
test('entries come back whole wherever the pieces of a zip happen to end', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.nat(3000), { maxLength: 40, size: 'max' }), async (lengths) => {
      const random = createRandom(lengths.length);
      const files = lengths.map((length, i) => ({
        name: `${i} 习惯/a.${i % 7 === 0 ? 'gz' : i % 3 === 0 ? 'png' : 'csv'}`,
        bytes: bytesOf(Array.from({ length }, () => random.between(0, 9)).join('')),
      }));
      const found = await readZip(await writeZip(files, QUIET), /\.(csv|gz)$/, 1e6, QUIET);
      const wanted = files.filter(({ name }) => !name.endsWith('.png'));
      expect(found.size).toBe(wanted.length);
      for (const { name, bytes } of wanted) expect(Buffer.compare(found.get(name), bytes)).toBe(0);
    }),
    { numRuns: 150 },
  );
});
