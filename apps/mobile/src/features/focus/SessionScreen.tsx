import { MINUTE } from '@focus/core/calendar/day';
import { endSession, remainingMs, type RunningSession } from '@focus/core/focus/timer';
import { type ReactNode, useEffect, useState } from 'react';
import { clockTime } from '../../i18n/dates';
import { useText } from '../../i18n/text';
import { clock } from '../../platform/clock';
import { perform } from '../../state/perform';
import { Button } from '../../ui/Button';
import { Column } from '../../ui/layout';
import { Ring } from '../../ui/progress';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Companion } from '../pet/Companion';
import { focusText } from './text';

export function SessionScreen({ running }: { running: RunningSession }): ReactNode {
  const t = useText(focusText);
  const [now, setNow] = useState(clock.now);
  const remaining = remainingMs(running, now);

  useEffect(() => {
    if (remaining === 0) void perform(endSession);
    const timer = setTimeout(() => setNow(clock.now()), remaining % 1000 || 1000);
    return () => clearTimeout(timer);
  }, [remaining, now]);

  return (
    <Screen
      kind="full"
      footer={
        <Button
          kind="soft"
          label={t.stop}
          onPress={() => void perform(endSession)}
          testID="focus-stop"
        />
      }
    >
      <Column grow center gap="xl" style={{ justifyContent: 'center' }}>
        <Ring size={280} progress={remaining / (running.plannedMin * MINUTE)}>
          <Text variant="display" role="timer" testID="focus-clock">
            {clockTime(Math.ceil(remaining / 1000))}
          </Text>
        </Ring>
        <Companion width={240} soundId={null} activity="working" />
      </Column>
    </Screen>
  );
}
