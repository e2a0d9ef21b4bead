import { minuteOfDay } from '@focus/core/calendar/zone';
import { endBreak } from '@focus/core/focus/breaks';
import { focusChoices } from '@focus/core/focus/choices';
import { plannedMs } from '@focus/core/focus/progress';
import { instantOf } from '@focus/core/focus/stopwatch';
import Coffee from 'lucide-react-native/icons/coffee';
import Play from 'lucide-react-native/icons/play';
import { type ReactNode, useEffect } from 'react';
import { clockTime } from '../../i18n/dates';
import { useText } from '../../i18n/text';
import { leaveApp, takeBackButton } from '../../platform/back-button';
import { clock } from '../../platform/clock';
import { perform } from '../../state/perform';
import { useStore } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Companion } from '../pet/Companion';
import { alertText } from './alert-text';
import { isOver, useLiveTimer } from './live-timer';
import { beginSession } from './runtime';
import { sessionText } from './session-text';
import { TIMER_COLUMN, TimerFace, useTimerSizes } from './TimerFace';

const SHARING = { flexGrow: 1 };

export function BreakScreen(): ReactNode {
  const t = useText(sessionText);
  const alerts = useText(alertText);
  const { soundId } = useStore(focusChoices.get);
  const { scene } = useTimerSizes();
  const over = useLiveTimer(({ rest }) => rest !== null && isOver(rest));
  const endMinute = useLiveTimer(({ rest }) =>
    rest ? minuteOfDay(instantOf(rest.watch, plannedMs(rest)), clock.zone) : 0,
  );
  useEffect(() => takeBackButton(leaveApp), []);

  return (
    <Screen
      kind="full"
      footer={
        <Row wrap>
          <Button
            kind="plain"
            label={t.endBreak}
            onPress={() => void perform(endBreak)}
            style={SHARING}
            testID="break-end"
          />
          <Button
            kind={over ? 'primary' : 'soft'}
            glyph={Play}
            label={t.nextRound}
            onPress={() => void beginSession()}
            style={SHARING}
            testID="break-next"
          />
        </Row>
      }
    >
      {/* It holds no control, and a keyboard can scroll only what it can reach. */}
      <Column center gap="md" tabIndex={0} style={TIMER_COLUMN}>
        <Column center gap="sm">
          <Badge tone="gold" glyph={Coffee} label={t.breakBadge} />
          <Text variant="heading" level={1} center aria-live="polite">
            {over ? t.breakOver : t.breakTitle}
          </Text>
        </Column>
        <TimerFace caption={over ? alerts.rest.title : t.endsAt(clockTime(endMinute))} />
        <Companion width={scene} soundId={soundId} activity="resting" />
        <Text tone="muted" center>
          {t.breakHint}
        </Text>
      </Column>
    </Screen>
  );
}
