import { minuteOfDay } from '@focus/core/calendar/zone';
import { focusChoices } from '@focus/core/focus/choices';
import { needsRealLength, plannedMs } from '@focus/core/focus/progress';
import { instantOf } from '@focus/core/focus/stopwatch';
import type { RunningSession } from '@focus/core/focus/timer';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useEffect, useState } from 'react';
import { clockTime, dateText } from '../../i18n/dates';
import { useText } from '../../i18n/text';
import { leaveApp, takeBackButton } from '../../platform/back-button';
import { clock } from '../../platform/clock';
import { keepAwake } from '../../platform/keep-awake';
import { useStore } from '../../state/store';
import { Badge } from '../../ui/Badge';
import { Chip } from '../../ui/choices';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { toast } from '../../ui/toast';
import { Companion } from '../pet/Companion';
import { useSoundStatus } from './ambience';
import { isOver, useLiveTimer } from './live-timer';
import { RealLengthCard } from './RealLengthCard';
import { sessionText } from './session-text';
import { SessionControls } from './SessionControls';
import { soundText } from './sound-text';
import { SOUND_GLYPHS, SoundSheet } from './SoundSheet';
import { focusText } from './text';
import { TIMER_COLUMN, TimerFace, useTimerSizes } from './TimerFace';

function SoundControl(): ReactNode {
  const t = useText(soundText);
  const name = useStore((state) => focusChoices.get(state).soundId) ?? 'none';
  const status = useSoundStatus();
  const [open, setOpen] = useState(false);
  const label = { playing: t.names[name], blocked: t.blocked, failed: t.unavailable }[
    status ?? 'playing'
  ];
  return (
    <Column center>
      <Chip
        glyph={SOUND_GLYPHS[name]}
        label={label}
        aria-label={t.control(label)}
        onPress={() => setOpen(true)}
        testID="session-sound"
      />
      {open && <SoundSheet onClose={() => setOpen(false)} />}
    </Column>
  );
}

function useCaption(running: RunningSession, reached: boolean): string {
  const t = useText(sessionText);
  const { duration } = useText(dateText);
  const { mode, plannedMin, watch, startMinute } = running;
  if (watch.paused) return t.paused;
  if (plannedMin === null) return t.since(clockTime(startMinute));
  if (mode === 'countup') return reached ? t.targetReached : t.target(duration(plannedMin));
  return t.endsAt(clockTime(minuteOfDay(instantOf(watch, plannedMs(running)), clock.zone)));
}

/** Only the digits change each second. */
export function SessionScreen({ running }: { running: RunningSession }): ReactNode {
  const t = useText(sessionText);
  const setup = useText(focusText);
  const { soundId, hideDigits } = useStore(focusChoices.get);
  const title = useStore((state) => state.tasks.get(running.taskId ?? '')?.task.title);
  const reached = useLiveTimer((live) => live.running?.mode === 'countup' && isOver(live.running));
  const asks = useLiveTimer((live) => live.running !== null && needsRealLength(live.running));
  const { scene } = useTimerSizes();
  const { mode, locked, watch } = running;
  const held = locked && !reached;

  useEffect(() => (held ? keepAwake() : undefined), [held]);
  useEffect(() => takeBackButton(held ? () => toast(t.stay) : leaveApp), [held, t]);

  return (
    <Screen kind="full" footer={<SoundControl />}>
      <Column center gap="md" style={TIMER_COLUMN}>
        <Column center gap="sm">
          <Badge
            tone={held ? 'accent' : 'muted'}
            glyph={held ? Lock : undefined}
            label={held ? setup.lock : setup.modes[mode]}
          />
          <Text variant="heading" level={1} center numberOfLines={2}>
            {title ?? t.untitled}
          </Text>
        </Column>
        {asks && <RealLengthCard running={running} />}
        <TimerFace
          caption={useCaption(running, reached)}
          dimmed={watch.paused}
          small={asks}
          hideDigits={mode === 'free' && hideDigits && !asks}
        />
        {!asks && (
          <Companion
            width={scene}
            soundId={soundId}
            activity={watch.paused ? 'resting' : 'working'}
          />
        )}
        <SessionControls running={running} held={held} />
      </Column>
    </Screen>
  );
}
