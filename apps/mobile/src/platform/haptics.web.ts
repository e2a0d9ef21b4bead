export function vibrate(kind: 'tick' | 'reward'): void {
  // Chrome logs an error for a vibration that comes before the first tap.
  if (navigator.userActivation?.hasBeenActive)
    navigator.vibrate?.(kind === 'tick' ? 8 : [12, 60, 18]);
}
