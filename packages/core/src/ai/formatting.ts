export interface Span {
  text: string;
  style?: 'bold' | 'italic' | 'code';
}

export interface Line {
  /** A list item's bullet or number. */
  marker?: string;
  spans: Span[];
}

// Not a Markdown library, whose rules leave `**建议：**先休息` unbolded, as models write it in Chinese.
const INLINE = /`([^`]+)`|\*\*(.+?)(?:\*\*|$)|(?<![\w*])\*([^\s*](?:[^*]*[^\s*])?)\*(?!\w)/g;
const LIST_ITEM = /^(?:[-*•]|(\d{1,3}[.)]))\s+/;
const HEADING = /^#{1,6}\s+/;
const RULE_OR_FENCE = /^(?:[-*_]{3,}|```\w*)$/;

function spansOf(line: string): Span[] {
  const spans: Span[] = [];
  let from = 0;
  for (const match of line.matchAll(INLINE)) {
    const [whole, code, bold, italic] = match;
    spans.push(
      { text: line.slice(from, match.index) },
      { text: (code ?? bold ?? italic)!, style: code ? 'code' : bold ? 'bold' : 'italic' },
    );
    from = match.index + whole.length;
  }
  return [...spans, { text: line.slice(from) }].filter(({ text }) => text !== '');
}

function lineOf(line: string): Line {
  if (HEADING.test(line)) {
    return {
      spans: spansOf(line.replace(HEADING, '')).map(({ text }) => ({ text, style: 'bold' })),
    };
  }
  const item = LIST_ITEM.exec(line);
  if (!item) return { spans: spansOf(line) };
  return { marker: item[1] ?? '•', spans: spansOf(line.slice(item[0].length)) };
}

/** Emphasis, code, headings and lists. Everything else, links and HTML included, stays plain text. */
export const formatReply = (text: string): Line[] =>
  text
    .split('\n')
    .map((line) => line.trim())
    .filter((line) => line !== '' && !RULE_OR_FENCE.test(line))
    .map(lineOf);
