import type { Clock } from '@focus/core/calendar/zone';

export const clock: Clock = {
  now: () => Date.now(),
  zone: (at) => -new Date(at).getTimezoneOffset(),
};
