/** Where a push's records stand in its bytes. Writing them out again would cost as much as parsing did. */
export interface Outline {
  /** Of each object or list in the list `records`, in order. */
  spans: { start: number; end: number }[];
  /** How deep its lists and objects nest. */
  depth: number;
}

const QUOTE = 0x22;
const BACKSLASH = 0x5c;
const OPEN_LIST = 0x5b;
const CLOSE_LIST = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;

/** Takes an object that has been parsed without error. As there, the last of a repeated name counts. */
export function outlineOf(json: Buffer): Outline {
  let spans: Outline['spans'] = [];
  let [level, depth, start, inRecords] = [0, 0, 0, false];
  // The latest string of the outer object. Before a list, that is its name.
  let [nameStart, nameEnd] = [0, 0];
  for (let at = 0, { length } = json; at < length; at++) {
    const byte = json[at];
    if (byte === QUOTE) {
      const from = at;
      while (++at < length && json[at] !== QUOTE) if (json[at] === BACKSLASH) at++;
      if (level === 1) [nameStart, nameEnd] = [from, at + 1];
    } else if (byte === OPEN_OBJECT || byte === OPEN_LIST) {
      depth = Math.max(depth, ++level);
      if (level === 3) start = at;
      if (level !== 2) continue;
      inRecords = JSON.parse(json.toString('utf8', nameStart, nameEnd)) === 'records';
      if (inRecords) spans = [];
    } else if (byte === CLOSE_OBJECT || byte === CLOSE_LIST) {
      if (level-- === 3 && inRecords) spans.push({ start, end: at + 1 });
    }
  }
  return { spans, depth };
}
