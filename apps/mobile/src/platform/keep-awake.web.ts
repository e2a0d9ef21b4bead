export function keepAwake(): () => void {
  let held: Promise<WakeLockSentinel | undefined> | undefined;
  // A browser drops the lock whenever the tab is hidden, and may refuse it to save the battery.
  function request(): void {
    if (!document.hidden) held = navigator.wakeLock?.request('screen').catch(() => undefined);
  }
  request();
  document.addEventListener('visibilitychange', request);
  return () => {
    document.removeEventListener('visibilitychange', request);
    void held?.then((lock) => lock?.release());
  };
}
