import { turnSyncOff } from '@focus/core/sync/joining';
import { isSyncOn } from '@focus/core/sync/link';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactNode } from 'react';
import { useText } from '../../i18n/text';
import { perform } from '../../state/perform';
import { useStore } from '../../state/store';
import { Card } from '../../ui/layout';
import { SwitchRow } from '../../ui/rows';
import { SyncState } from './SyncState';
import { syncText } from './text';
import { useTurningOn } from './turning-on';

export function SyncCard(): ReactNode {
  const t = useText(syncText);
  const on = useStore(isSyncOn);
  const { start, busy, obstacle } = useTurningOn();
  return (
    <>
      <Card flush>
        <SwitchRow
          glyph={Cloud}
          title={t.sync}
          detail={busy ? t.syncing : on ? t.onDetail : t.offDetail}
          aria-busy={busy}
          value={on}
          onChange={(wanted) => (wanted ? start() : void perform(turnSyncOff))}
          testID="sync-switch"
        />
        {on && <SyncState />}
      </Card>
      {obstacle}
    </>
  );
}
