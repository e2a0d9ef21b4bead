import { isExportDue } from '@focus/core/export/schedule';
import { onBackgroundWake } from '../../platform/background-wake';
import { clock } from '../../platform/clock';
import { store } from '../../state/store';
import { replanReminders } from '../reminders/replan';

async function exportIfDue(): Promise<void> {
  await store.refresh();
  if (!isExportDue(store.getState(), clock.now(), clock.zone)) return;
  await (await import('./auto-export')).exportUnattended();
}

/** The system gives the app one wake-up, so reminders, which are quick to top up, share it and go first. */
export const registerExportBackground = (): void =>
  onBackgroundWake(() => replanReminders().finally(exportIfDue));
