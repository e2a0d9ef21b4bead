import { dayAt } from '@focus/core/calendar/zone';
import { sessionsLeft } from '@focus/core/focus/daily-limit';
import { startSession } from '@focus/core/focus/timer';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useState } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { clock } from '../../platform/clock';
import { perform } from '../../state/perform';
import { useTimed } from '../../state/time';
import { Button } from '../../ui/Button';
import { Field } from '../../ui/Field';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Companion } from '../pet/Companion';
import { focusText } from './text';

export function FocusScreen(): ReactNode {
  const t = useText(focusText);
  const [minutes, setMinutes] = useState('25');
  const [invalid, setInvalid] = useState(false);
  const left = useTimed((state, now) => sessionsLeft(state, now, dayAt(now, clock.zone)));

  async function start(): Promise<void> {
    setInvalid((await perform(startSession(Number(minutes)))).refused === 'bad-duration');
  }

  return (
    <Screen
      kind="tab"
      title={useText(commonText).tabs.Focus}
      footer={
        <Button glyph={Play} label={t.start} onPress={() => void start()} testID="focus-start" />
      }
    >
      <Column center>
        <Companion width={280} soundId={null} activity="resting" />
      </Column>
      <Field
        label={t.minutes}
        inputMode="numeric"
        value={minutes}
        onChangeText={setMinutes}
        error={invalid ? t.badDuration : null}
        hint={left === Infinity ? undefined : t.sessionsLeft(left)}
        testID="focus-minutes"
      />
    </Screen>
  );
}
