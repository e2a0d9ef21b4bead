import type { Day } from '@focus/core/calendar/day';
import { deleteTask, setDone } from '@focus/core/tasks/commands';
import { finishedOn, isDone, type TaskEntry } from '@focus/core/tasks/progress';
import { currentStreak } from '@focus/core/tasks/streak';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactNode } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { haptic, perform } from '../../state/perform';
import { Badge } from '../../ui/Badge';
import { IconButton } from '../../ui/Button';
import { confirm } from '../../ui/confirm';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { tasksText } from './text';

export const TaskRow = memo(function TaskRow({
  entry,
  today,
}: {
  entry: TaskEntry;
  today: Day;
}): ReactNode {
  const t = useText(tasksText);
  const common = useText(commonText);
  const { task } = entry;
  const day = finishedOn(entry) ?? today;
  const done = isDone(entry, day);

  function tick(): void {
    haptic('tick');
    void perform(setDone(task.id, day, !done));
  }

  async function remove(): Promise<void> {
    const sure = await confirm({
      title: t.deleteTask(task.title),
      action: common.delete,
      danger: true,
    });
    if (sure) await perform(deleteTask(task.id));
  }

  return (
    <Card testID="task-row" style={{ marginTop: space.sm, padding: space.sm }}>
      <Row>
        <IconButton
          role="checkbox"
          aria-checked={done}
          kind={done ? 'primary' : 'plain'}
          glyph={done ? CircleCheck : Circle}
          label={task.title}
          onPress={tick}
          testID="task-tick"
        />
        <Column grow>
          <Text variant="label" tone={done ? 'muted' : 'ink'}>
            {task.title}
          </Text>
        </Column>
        {task.type === 'habit' && (
          <Badge
            tone="gold"
            glyph={Flame}
            label={String(currentStreak(entry, today))}
            testID="task-streak"
          />
        )}
        <IconButton
          glyph={Trash}
          label={t.deleteTask(task.title)}
          onPress={() => void remove()}
          testID="task-delete"
        />
      </Row>
    </Card>
  );
});
