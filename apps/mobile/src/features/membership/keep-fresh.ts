import { HOUR, MINUTE } from '@focus/core/calendar/day';
import { AppState } from 'react-native';
import { clock } from '../../platform/clock';
import { useOnline } from '../../state/network';
import { onStateOrTime } from '../../state/time';

/**
 * Asks the backend something now, on returning to the app or the network, and then every hour,
 * or every minute while `ask` says that the matter is not settled. Returns what stops it.
 */
export function keepFresh(ask: () => Promise<boolean>): () => void {
  let askedAt = 0;
  let pause = MINUTE;
  function run(): void {
    [askedAt, pause] = [clock.now(), MINUTE];
    // A failure here loses nothing, and is tried again.
    ask().then(
      (settled) => (pause = settled ? HOUR : MINUTE),
      () => undefined,
    );
  }
  run();
  const stopTime = onStateOrTime(() => Math.abs(clock.now() - askedAt) >= pause && run());
  const stopNetwork = useOnline.subscribe((online) => online && run());
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && run());
  return () => {
    stopTime();
    stopNetwork();
    foreground.remove();
  };
}
