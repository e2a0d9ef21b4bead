import type { Animation } from '../platform/keyframes';

export const POP: Animation = {
  duration: 320,
  frames: [{ scale: 0.6, opacity: 0 }, { scale: 1.1, at: 0.6 }, {}],
};

export const RISE: Animation = {
  duration: 260,
  frames: [{ y: 40, opacity: 0 }, { y: -3, at: 0.7 }, {}],
};
