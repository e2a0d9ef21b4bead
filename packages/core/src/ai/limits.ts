/** Lengths are in code points. */
export const MESSAGE_MAX = 500;
/** For a reply's answer and for its thinking, each. */
export const REPLY_MAX = 8000;
/** How many messages the device keeps. */
export const HISTORY_MAX = 200;

/** What a request carries of the conversation so far. A CPU must read it all before it answers. */
export const EARLIER_TURNS = { count: 4, length: 200 };

/** The longest wait for a reply's first words, and between any two pieces of it. */
export const SILENCE_MS = 30_000;

export const clip = (text: string, max: number): string =>
  text.length <= max ? text : Array.from(text).slice(0, max).join('');
