import { DAY, MINUTE } from './day';
import type { Zone } from './zone';

const WALL_CLOCK = {
  year: 'numeric',
  month: 'numeric',
  day: 'numeric',
  hour: 'numeric',
  minute: 'numeric',
  hour12: true,
} as const;

function formatIn(timeZone: string): Intl.DateTimeFormat | null {
  try {
    return new Intl.DateTimeFormat('en-US', { ...WALL_CLOCK, timeZone });
  } catch {
    return null;
  }
}

/** Asking the system is slow. A day that ends with the offset it began with has no other. */
function remembering(zone: Zone): Zone {
  const offsets = new Map<number, number>();
  const atStartOf = (day: number): number =>
    offsets.get(day) ?? offsets.set(day, zone(day * DAY)).get(day)!;
  return (at) => {
    const day = Math.floor(at / DAY);
    return atStartOf(day) === atStartOf(day + 1) ? atStartOf(day) : zone(at);
  };
}

/**
 * A zone such as `Europe/Berlin`, or null if the system does not know it. It reads the wall clock
 * because @date-fns/tz reads the zone's written offset, for which Hermes needs a polyfill.
 */
export function namedZone(name: string): Zone | null {
  const format = formatIn(name);
  if (!format) return null;
  return remembering((at) => {
    const text = format.format(at);
    const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = text.match(/\d+/g)!.map(Number);
    // An iPhone's 24-hour setting can overrule `hour12`.
    const hours = /[AP]M/.test(text) ? (hour % 12) + (text.includes('PM') ? 12 : 0) : hour;
    return Date.UTC(year, month - 1, day, hours, minute) / MINUTE - Math.floor(at / MINUTE);
  });
}
