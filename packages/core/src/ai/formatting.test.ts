import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatReply } from './formatting';

test('headings, lists, emphasis and code are read', () => {
  expect(formatReply('## Plan\n\n1. **建议：**先休息\n- *then* `go`\n---\n**still stream')).toEqual(
    [
      { spans: [{ text: 'Plan', style: 'bold' }] },
      { marker: '1.', spans: [{ text: '建议：', style: 'bold' }, { text: '先休息' }] },
      {
        marker: '•',
        spans: [{ text: 'then', style: 'italic' }, { text: ' ' }, { text: 'go', style: 'code' }],
      },
      { spans: [{ text: 'still stream', style: 'bold' }] },
    ],
  );
});

test.each(['<img src=x onerror=alert(1)>', '[tap](javascript:alert(1))', '2 * 3 * 4 and a*b*c'])(
  '%s stays as it was written',
  (text) => expect(formatReply(text)).toEqual([{ spans: [{ text }] }]),
);

test('no word is ever lost', () => {
  const pieces = fc.array(fc.constantFrom('*', '**', '`', '#', '- ', ' ', '\n', 'a', '字'));
  const words = (text) => text.replace(/[^a字]/g, '');
  fc.assert(
    fc.property(pieces, (parts) => {
      const text = parts.join('');
      fc.pre(!text.includes('```'));
      const shown = formatReply(text).flatMap(({ spans }) => spans.map((span) => span.text));
      expect(words(shown.join(''))).toBe(words(text));
    }),
  );
});
