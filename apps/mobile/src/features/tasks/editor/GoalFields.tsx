import type { ReactNode } from 'react';
import { useText } from '../../../i18n/text';
import { Segmented } from '../../../ui/choices';
import { Field } from '../../../ui/Field';
import { Card } from '../../../ui/layout';
import type { Editing } from './draft';
import { editorText } from './text';

export function GoalFields({ form, change, errorOf }: Editing): ReactNode {
  const t = useText(editorText);
  return (
    <Card>
      <Segmented
        label={t.measure}
        value={form.measure}
        onChange={(measure) => change({ measure })}
        options={(['count', 'time'] as const).map((value) => ({
          value,
          label: t.measures[value],
          testID: `task-measure-${value}`,
        }))}
      />
      {form.measure === 'count' ? (
        <Field
          label={t.targetCount}
          inputMode="numeric"
          selectTextOnFocus
          value={form.targetCount}
          onChangeText={(targetCount) => change({ targetCount })}
          hint={form.repeat.rule === 'none' ? t.countHint : t.repeatingCountHint}
          error={errorOf('target')}
          testID="task-target"
        />
      ) : (
        <Field
          label={t.targetHours}
          inputMode="decimal"
          selectTextOnFocus
          value={form.targetHours}
          onChangeText={(targetHours) => change({ targetHours })}
          hint={t.hoursHint}
          error={errorOf('target')}
          testID="task-hours"
        />
      )}
    </Card>
  );
}
