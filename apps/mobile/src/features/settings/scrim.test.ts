import { colord } from 'colord';
import { expect, test } from 'vitest';
import { blend, paletteFor } from '../../ui/palette';
import { SCRIM_OPACITY } from './scrim';

test.each([
  ['#000000', false],
  ['#ffffff', true],
])('ink reads over the worst photo for its theme, %s', (photo, dark) => {
  const { ink, ground } = paletteFor('#2a8068', dark);
  expect(colord(ink).contrast(blend(photo, ground, SCRIM_OPACITY))).toBeGreaterThanOrEqual(4.5);
});
