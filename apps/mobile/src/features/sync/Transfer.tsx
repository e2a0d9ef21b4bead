import type { Progress } from '@focus/core/sync/pull';
import type { ReactNode } from 'react';
import { useText } from '../../i18n/text';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { syncText } from './text';

export function Transfer({ progress }: { progress: Progress }): ReactNode {
  const label = useText(syncText).moving[progress.direction];
  const percent = Math.max(0, Math.floor(progress.share * 100));
  return (
    <Column gap="xs">
      <Text variant="caption" tone="muted">{`${label} · ${percent}%`}</Text>
      <ProgressBar label={label} value={percent} testID="sync-progress" />
    </Column>
  );
}
