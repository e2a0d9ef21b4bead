/** Lengths are in code points. */
export const MESSAGE_MAX = 500;
/** For a reply's answer and for its thinking, each. */
export const REPLY_MAX = 8000;

export const CHAT_FAILURES = [
  'busy',
  'timeout',
  'unreachable',
  'interrupted',
  'empty',
  'stopped',
  'server-error',
] as const;

export type ChatFailure = (typeof CHAT_FAILURES)[number];
