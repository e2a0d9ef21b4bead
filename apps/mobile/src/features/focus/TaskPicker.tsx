import { valuesOf } from '@focus/core/tasks/by-month';
import { finishedOn } from '@focus/core/tasks/progress';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useMemo, useState } from 'react';
import { View } from 'react-native';
import { useText } from '../../i18n/text';
import { useStore } from '../../state/store';
import { Field, FieldNote } from '../../ui/Field';
import { Icon } from '../../ui/Icon';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/rows';
import { Sheet } from '../../ui/Sheet';
import { focusText } from './text';

const SEARCH_FROM = 8;
const SHOWN = 30;

interface Props {
  /** The first choice, which stands for no task. */
  noneLabel: string;
  value: string | null;
  onChange(taskId: string | null): void;
  /** Also offers archived tasks and those finished in the last week. */
  closedToo?: boolean;
}

export function TaskPicker({ noneLabel, value, onChange, closedToo }: Props): ReactNode {
  const t = useText(focusText);
  const entries = useStore((state) => state.tasks);
  const [search, setSearch] = useState('');

  // Those focused on most lately come first.
  const tasks = useMemo(
    () =>
      [...entries.values()]
        .filter((entry) => closedToo || (!entry.task.archived && !finishedOn(entry)))
        .map(({ task, focus }) => ({
          task,
          lastDay: valuesOf(focus).reduce<string>((a, [, day]) => (a > day ? a : day), ''),
        }))
        .sort((a, b) =>
          a.lastDay === b.lastDay
            ? b.task.createdAt - a.task.createdAt
            : Number(a.lastDay < b.lastDay) || -1,
        )
        .map(({ task }) => task),
    [entries, closedToo],
  );
  const wanted = search.trim().toLowerCase();
  const found = tasks.filter((task) => task.title.toLowerCase().includes(wanted));
  const more = found.length - SHOWN;

  return (
    <>
      {tasks.length >= SEARCH_FROM && (
        <Field
          hideLabel
          label={t.searchTasks}
          placeholder={t.searchTasks}
          value={search}
          onChangeText={setSearch}
          testID="task-picker-search"
        />
      )}
      <Card flush role="radiogroup" aria-label={t.chooseTask}>
        {[{ id: null, title: noneLabel }, ...found.slice(0, SHOWN)].map(({ id, title }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === value}
            title={title}
            end={id === value ? <Icon glyph={Check} tone="accent" /> : <View />}
            onPress={() => onChange(id)}
            testID="task-choice"
          />
        ))}
      </Card>
      {found.length === 0 && <FieldNote hint={wanted ? t.noMatch : t.noTasksYet} />}
      {more > 0 && <FieldNote hint={t.moreTasks(more)} />}
    </>
  );
}

export function TaskSheet({
  title,
  onChange,
  onClose,
  ...picker
}: Props & { title: string; onClose(): void }): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      <TaskPicker
        {...picker}
        onChange={(taskId) => {
          onChange(taskId);
          onClose();
        }}
      />
    </Sheet>
  );
}
