import type { ReactNode } from 'react';
import { useText } from '../../i18n/text';
import { Card } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { BreakStepper } from './BreakStepper';
import { focusText } from './text';

export function BreaksSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useText(focusText);
  return (
    <Sheet title={t.breaks} onClose={onClose}>
      <Card>
        <BreakStepper length="breakMin" label={t.shortBreak} testID="break-short" />
        <BreakStepper length="longBreakMin" label={t.longBreak} testID="break-long" />
      </Card>
    </Sheet>
  );
}
