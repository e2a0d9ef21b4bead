import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useMemo } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { openPage } from '../../navigation/routes';
import { useStore } from '../../state/store';
import { useToday } from '../../state/time';
import { IconButton } from '../../ui/Button';
import { gutter, Screen } from '../../ui/Screen';
import { EmptyState } from '../../ui/states';
import { Greeting } from '../pet/Greeting';
import { TaskRow } from './TaskRow';
import { tasksText } from './text';

export function TasksScreen(): ReactNode {
  const t = useText(tasksText);
  const today = useToday();
  const tasks = useStore((state) => state.tasks);
  const entries = useMemo(
    () => [...tasks.values()].sort((a, b) => (a.task.id < b.task.id ? -1 : 1)),
    [tasks],
  );
  return (
    <Screen
      kind="tab"
      scroll={false}
      title={useText(commonText).tabs.Tasks}
      actions={
        <IconButton
          kind="primary"
          glyph={Plus}
          label={t.add}
          onPress={() => openPage('TaskEditor')}
          testID="task-add"
        />
      }
    >
      <FlashList
        data={entries}
        keyExtractor={(entry) => entry.task.id}
        renderItem={({ item }) => <TaskRow entry={item} today={today} />}
        contentContainerStyle={gutter}
        ListHeaderComponent={Greeting}
        ListEmptyComponent={<EmptyState title={t.empty} body={t.emptyBody} />}
      />
    </Screen>
  );
}
