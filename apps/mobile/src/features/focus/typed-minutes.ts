/** NaN unless it is a whole number. Chinese keyboards can type full-width digits. */
export function typedMinutes(text: string): number {
  const digits = text.normalize('NFKC').trim();
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}
