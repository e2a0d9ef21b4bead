import { isExportDue } from '@focus/core/export/schedule';
import { onBackgroundWake } from '../../platform/background-wake';
import { clock } from '../../platform/clock';
import { store } from '../../state/store';

async function exportIfDue(): Promise<void> {
  await store.refresh();
  if (!isExportDue(store.getState(), clock.now(), clock.zone)) return;
  await (await import('./auto-export')).exportUnattended();
}

export const registerExportBackground = (): void => onBackgroundWake(exportIfDue);
