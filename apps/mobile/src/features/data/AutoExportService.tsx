import { isExportDue } from '@focus/core/export/schedule';
import { type ReactNode, useEffect } from 'react';
import { defineText } from '../../i18n/text';
import { navigationRef } from '../../navigation/routes';
import { clock } from '../../platform/clock';
import { exportFolder } from '../../platform/export-folder';
import { currentText } from '../../state/language';
import { useTimed } from '../../state/time';
import { toast } from '../../ui/toast';

// Apart from the Data screen's text, which is not loaded yet.
const offerText = defineText(
  { due: 'Your automatic export is due.', download: 'Download' },
  { due: '该导出数据了。', download: '下载' },
);

/** If its code cannot be loaded now, the export stays due and the Data screen says so. */
const start = (how: 'exportNow' | 'exportUnattended'): void =>
  void import('./auto-export').then((exports) => exports[how]()).catch(() => undefined);

export const useExportDue = (): boolean =>
  useTimed((state, now) => isExportDue(state, now, clock.zone));

export function AutoExportService(): ReactNode {
  const due = useExportDue();
  useEffect(() => {
    if (!due) return;
    if (exportFolder) return start('exportUnattended');
    if (navigationRef.isReady() && navigationRef.getCurrentRoute()?.name === 'Data') return;
    const t = currentText(offerText);
    toast(t.due, { label: t.download, onPress: () => start('exportNow') });
  }, [due]);
  return null;
}
