export function watchConnection(listener: (online: boolean) => void): void {
  const report = (): void => listener(navigator.onLine);
  addEventListener('online', report);
  addEventListener('offline', report);
  report();
}
