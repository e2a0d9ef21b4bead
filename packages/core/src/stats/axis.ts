/** The top of a count's axis: even, so that the middle line is a whole number too. */
export function countAxisTop(highest: number): number {
  const step = 2 * 10 ** Math.max(0, String(highest).length - 2) * (highest > 20 ? 5 : 1);
  return Math.max(1, Math.ceil(highest / step)) * step;
}

/** The top of an axis of minutes. It and its half are whole hours, or round minutes up to an hour. */
export function minuteAxisTop(highest: number): number {
  return [10, 30, 60].find((top) => highest <= top) ?? countAxisTop(Math.ceil(highest / 60)) * 60;
}
