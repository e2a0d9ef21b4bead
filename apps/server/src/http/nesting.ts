export const MAX_NESTING = 16;

export function nestsDeeperThan(value: unknown, limit: number): boolean {
  if (typeof value !== 'object' || value === null || ArrayBuffer.isView(value)) return false;
  if (limit === 0) return true;
  if (Array.isArray(value)) return value.some((inner) => nestsDeeperThan(inner, limit - 1));
  for (const key in value) if (nestsDeeperThan(value[key as keyof object], limit - 1)) return true;
  return false;
}
