import { type TextProblem, TITLE_MAX } from '@focus/core/records/text';
import { createTask } from '@focus/core/tasks/commands';
import type { TaskType } from '@focus/core/tasks/schema';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { commonText } from '../../i18n/common';
import { useText } from '../../i18n/text';
import { perform } from '../../state/perform';
import { Button } from '../../ui/Button';
import { Segmented } from '../../ui/choices';
import { Field } from '../../ui/Field';
import { Screen } from '../../ui/Screen';
import { tasksText } from './text';

const TYPES: TaskType[] = ['normal', 'goal', 'habit'];

export function TaskEditorScreen(): ReactNode {
  const t = useText(tasksText);
  const common = useText(commonText);
  const navigation = useNavigation();
  const [title, setTitle] = useState('');
  const [type, setType] = useState<TaskType>('normal');
  const [problem, setProblem] = useState<TextProblem | null>(null);
  const [saving, setSaving] = useState(false);

  async function save(): Promise<void> {
    setSaving(true);
    const { refused } = await perform(createTask({ title, type }));
    if (!refused) return navigation.goBack();
    setSaving(false);
    setProblem(refused === 'empty' || refused === 'too-long' ? refused : null);
  }

  return (
    <Screen
      title={t.add}
      footer={
        <Button label={common.save} busy={saving} onPress={() => void save()} testID="task-save" />
      }
    >
      <Field
        autoFocus
        label={t.title}
        value={title}
        onChangeText={setTitle}
        error={problem && (problem === 'empty' ? t.titleMissing : common.tooLong(TITLE_MAX))}
        testID="task-title"
      />
      <Segmented
        label={t.type}
        value={type}
        onChange={setType}
        options={TYPES.map((value) => ({
          value,
          label: t.types[value],
          testID: `task-type-${value}`,
        }))}
      />
    </Screen>
  );
}
