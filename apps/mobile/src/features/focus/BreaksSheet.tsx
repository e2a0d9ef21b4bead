import { BREAK_MINUTES } from '@focus/core/focus/breaks';
import { chooseFocus, focusChoices } from '@focus/core/focus/choices';
import type { ReactNode } from 'react';
import { dateText } from '../../i18n/dates';
import { useText } from '../../i18n/text';
import { perform } from '../../state/perform';
import { useStore } from '../../state/store';
import { Card } from '../../ui/layout';
import { Sheet } from '../../ui/Sheet';
import { Stepper } from '../../ui/Stepper';
import { focusText } from './text';

export function BreaksSheet({ onClose }: { onClose(): void }): ReactNode {
  const t = useText(focusText);
  const { duration } = useText(dateText);
  const choices = useStore(focusChoices.get);
  return (
    <Sheet title={t.breaks} onClose={onClose}>
      <Card>
        {(['short', 'long'] as const).map((length) => (
          <Stepper
            key={length}
            {...BREAK_MINUTES}
            label={t[`${length}Break`]}
            value={choices[`${length}BreakMin`]}
            shown={duration(choices[`${length}BreakMin`])}
            onChange={(value) => void perform(chooseFocus({ [`${length}BreakMin`]: value }))}
            testID={`break-${length}`}
          />
        ))}
      </Card>
    </Sheet>
  );
}
