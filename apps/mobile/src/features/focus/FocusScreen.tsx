import { type FocusChoices, focusChoices } from '@focus/core/focus/choices';
import type { PlanProblem } from '@focus/core/focus/commands';
import { isCovered } from '@focus/core/focus/timer';
import { finishedOn } from '@focus/core/tasks/progress';
import { type RouteProp, useRoute } from '@react-navigation/native';
import Coffee from 'lucide-react-native/icons/coffee';
import EyeOff from 'lucide-react-native/icons/eye-off';
import History from 'lucide-react-native/icons/history';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { type ComponentProps, type ReactNode, useEffect, useState } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { openPage, type TabParams } from '../../navigation/routes';
import { KNOWS_SCREEN_LOCK } from '../../platform/device-log';
import { useStore } from '../../state/store';
import { Button, IconButton } from '../../ui/Button';
import { Segmented } from '../../ui/choices';
import { Card, Row } from '../../ui/layout';
import { ListRow, SwitchRow } from '../../ui/rows';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { space } from '../../ui/tokens';
import { BestTimeHint } from '../coach/BestTimeHint';
import { Allowance } from './Allowance';
import { BreaksSheet } from './BreaksSheet';
import { useBreakMinutes } from './BreakStepper';
import { LengthCard } from './LengthCard';
import { beginSession } from './runtime';
import { soundText } from './sound-text';
import { SOUND_GLYPHS, SoundSheet } from './SoundSheet';
import { TaskSheet } from './TaskPicker';
import { focusText } from './text';
import { typedMinutes } from './typed-minutes';

const MODES = ['countdown', 'countup', 'free'] as const;

/** What has been changed since the last start, with the lengths as typed. */
type Draft = Partial<Pick<FocusChoices, 'mode' | 'locked' | 'taskId' | 'hideDigits'>> & {
  countdown?: string;
  countup?: string;
};

function withoutLength(draft: Draft): Draft {
  const { mode, countdown, ...others } = draft;
  return mode === undefined && countdown === undefined ? draft : others;
}

function Tile(props: ComponentProps<typeof ListRow>): ReactNode {
  const { scale } = useTheme();
  return (
    <Card flush style={{ flexGrow: 1, flexShrink: 1, flexBasis: 160 * scale, paddingVertical: 0 }}>
      <ListRow {...props} end={false} style={{ flexGrow: 1, paddingRight: space.sm }} />
    </Card>
  );
}

export function FocusScreen(): ReactNode {
  const t = useText(focusText);
  const sounds = useText(soundText);
  const { params } = useRoute<RouteProp<TabParams, 'Focus'>>();
  const stored = useStore(focusChoices.get);
  const [shortBreak, longBreak] = [useBreakMinutes('breakMin'), useBreakMinutes('longBreakMin')];
  const covered = useStore(isCovered);
  const [draft, setDraft] = useState<Draft>({});
  const [problem, setProblem] = useState<PlanProblem | null>(null);
  const [sheet, setSheet] = useState<'task' | 'sound' | 'breaks' | null>(null);

  // The coach can suggest a length, and a task's page can ask for that task.
  useEffect(() => setDraft(withoutLength), [stored.mode, stored.minutes]);
  useEffect(() => {
    if (params?.taskId) setDraft((held) => ({ ...held, taskId: params.taskId }));
  }, [params]);
  // A start has stored the draft.
  useEffect(() => void (covered && setDraft({})), [covered]);

  const { mode, locked, taskId, hideDigits, countdown, countup } = {
    ...stored,
    countdown: String(stored.minutes),
    countup: String(stored.targetMin ?? ''),
    ...draft,
  };
  // Last time's task is offered only while there is still something to do for it.
  const task = useStore((state) => {
    const entry = state.tasks.get(taskId ?? '');
    if (!entry || draft.taskId) return entry?.task;
    return entry.task.archived || finishedOn(entry) ? undefined : entry.task;
  });

  function change(changes: Draft): void {
    setDraft((held) => ({ ...held, ...changes }));
    setProblem(null);
  }

  async function start(): Promise<void> {
    const length = {
      countdown: { minutes: typedMinutes(countdown) },
      countup: { targetMin: countup.trim() ? typedMinutes(countup) : null },
      free: {},
    }[mode];
    setProblem(
      await beginSession({ mode, locked, hideDigits, taskId: task?.id ?? null, ...length }),
    );
  }

  const close = (): void => setSheet(null);
  return (
    <Screen
      kind="tab"
      title={useText(commonText).tabs.Focus}
      actions={
        <IconButton
          kind="soft"
          glyph={History}
          label={t.history}
          onPress={() => openPage('History')}
          testID="focus-history"
        />
      }
      footer={
        <>
          {problem ? (
            <Text variant="caption" tone="danger" role="alert" center>
              {t[problem]}
            </Text>
          ) : (
            <Allowance />
          )}
          <Button glyph={Play} label={t.start} onPress={() => void start()} testID="focus-start" />
        </>
      }
    >
      <Segmented
        label={t.mode}
        options={MODES.map((value) => ({
          value,
          label: t.modes[value],
          testID: `focus-mode-${value}`,
        }))}
        value={mode}
        onChange={(value) => change({ mode: value })}
      />
      <LengthCard
        mode={mode}
        text={mode === 'countdown' ? countdown : countup}
        onChange={(text) => change({ [mode]: text })}
        invalid={problem !== null}
        soundId={stored.soundId}
      />
      <Row wrap gap="md" style={{ alignItems: 'stretch' }}>
        <Tile
          glyph={ListChecks}
          title={t.task}
          detail={task?.title ?? t.noTask}
          onPress={() => setSheet('task')}
          testID="focus-task"
        />
        <Tile
          glyph={SOUND_GLYPHS[stored.soundId ?? 'none']}
          title={t.sound}
          detail={sounds.names[stored.soundId ?? 'none']}
          onPress={() => setSheet('sound')}
          testID="focus-sound"
        />
      </Row>
      <Card flush>
        {mode === 'free' ? (
          <SwitchRow
            glyph={EyeOff}
            title={t.hideDigits}
            value={hideDigits}
            onChange={(value) => change({ hideDigits: value })}
            testID="focus-hide-digits"
          />
        ) : (
          <SwitchRow
            glyph={Lock}
            title={t.lock}
            detail={KNOWS_SCREEN_LOCK ? t.lockOnPhone : t.lockInBrowser}
            value={locked}
            onChange={(value) => change({ locked: value })}
            testID="focus-lock"
          />
        )}
        <ListRow
          glyph={Coffee}
          title={t.breaks}
          detail={t.breaksDetail(shortBreak, longBreak)}
          onPress={() => setSheet('breaks')}
          testID="focus-breaks"
        />
      </Card>
      <BestTimeHint />
      {sheet === 'task' && (
        <TaskSheet
          title={t.chooseTask}
          noneLabel={t.noTask}
          value={task?.id ?? null}
          onChange={(id) => change({ taskId: id })}
          onClose={close}
        />
      )}
      {sheet === 'sound' && <SoundSheet onClose={close} />}
      {sheet === 'breaks' && <BreaksSheet onClose={close} />}
    </Screen>
  );
}
