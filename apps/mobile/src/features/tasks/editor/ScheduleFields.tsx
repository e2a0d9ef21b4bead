import {
  canHaveDeadline,
  isSameRepeat,
  isTimeGoal,
  repeatRulesFor,
  suggestedDeadline,
} from '@focus/core/tasks/form';
import { currentRepeat, repeats } from '@focus/core/tasks/schedule';
import type { Repeat } from '@focus/core/tasks/schema';
import { type ReactNode, useState } from 'react';
import { dateText } from '../../../i18n/dates';
import { useText } from '../../../i18n/text';
import { Chip } from '../../../ui/choices';
import { DateField } from '../../../ui/DateTimeField';
import { FieldNote } from '../../../ui/Field';
import { Card, Row } from '../../../ui/layout';
import { SwitchRow } from '../../../ui/rows';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/tokens';
import { INSET_SWITCH } from '../inset-switch';
import { useWeekdays } from '../weekdays';
import { DayPicker } from './DayPicker';
import type { Editing } from './draft';
import { editorText } from './text';

const MONTH_DAYS = Array.from({ length: 31 }, (_, i) => i + 1);

/** Narrow enough for four to share a line, which they fill. */
const RULE_CHIP = { flexGrow: 1, paddingHorizontal: space.xs };

const UNANSWERED: { [R in Repeat as R['rule']]: R } = {
  none: { rule: 'none' },
  daily: { rule: 'daily' },
  weekly: { rule: 'weekly', weekdays: [] },
  monthly: { rule: 'monthly', monthDays: [] },
  timesPerWeek: { rule: 'timesPerWeek', times: 3 },
};

function RuleDetails({ form: { repeat }, change }: Editing): ReactNode {
  const t = useText(editorText);
  const dates = useText(dateText);
  const weekdays = useWeekdays();
  switch (repeat.rule) {
    case 'weekly':
      return (
        <DayPicker
          label={t.weekdays}
          days={weekdays}
          chosen={repeat.weekdays}
          shown={dates.weekdayLetter}
          spoken={dates.weekday}
          onChange={(chosen) => change({ repeat: { ...repeat, weekdays: chosen } })}
          testID="task-weekday"
        />
      );
    case 'monthly':
      return (
        <DayPicker
          label={t.monthDays}
          days={MONTH_DAYS}
          chosen={repeat.monthDays}
          shown={String}
          spoken={String}
          onChange={(monthDays) => change({ repeat: { ...repeat, monthDays } })}
          testID="task-month-day"
        />
      );
    case 'timesPerWeek':
      return (
        <Stepper
          label={t.rules.timesPerWeek}
          value={repeat.times}
          min={1}
          max={7}
          onChange={(times) => change({ repeat: { ...repeat, times } })}
          testID="task-times"
        />
      );
  }
}

export function RepeatFields(editing: Editing): ReactNode {
  const { form, saved, today, change, errorOf } = editing;
  const t = useText(editorText);
  // Trying another rule does not lose the days that were chosen for this one.
  const [answers, setAnswers] = useState<Record<Repeat['rule'], Repeat>>(UNANSWERED);
  const { repeat } = form;
  const hints = [
    repeat.rule === 'timesPerWeek' && t.anyDays,
    repeat.rule === 'monthly' && repeat.monthDays.some((date) => date > 28) && t.shortMonths,
    saved &&
      repeats(saved) &&
      saved.startDate < today &&
      !isSameRepeat(currentRepeat(saved), repeat) &&
      t.fromToday,
  ];

  function choose(rule: Repeat['rule']): void {
    const kept = { ...answers, [repeat.rule]: repeat };
    setAnswers(kept);
    change({ repeat: kept[rule] });
  }

  return (
    <Card>
      <Text variant="label">{t.repeat}</Text>
      <Row wrap gap="xs" role="radiogroup" aria-label={t.repeat}>
        {repeatRulesFor(form).map((rule) => (
          <Chip
            key={rule}
            label={t.rules[rule]}
            chosen={rule === repeat.rule}
            onPress={() => choose(rule)}
            style={RULE_CHIP}
            testID={`task-repeat-${rule}`}
          />
        ))}
      </Row>
      <RuleDetails {...editing} />
      <FieldNote hint={hints.filter(Boolean).join('\n')} error={errorOf('repeat')} />
    </Card>
  );
}

export function DateFields({ form, today, change, errorOf }: Editing): ReactNode {
  const t = useText(editorText);
  const isDue = form.type === 'normal' && form.repeat.rule === 'none';
  return (
    <>
      <DateField
        label={isDue ? t.dueDate : t.startDate}
        value={form.startDate}
        onChange={(startDate) => change({ startDate })}
        error={errorOf('startDate')}
        testID="task-date"
      />
      {canHaveDeadline(form) && !isTimeGoal(form) && (
        <SwitchRow
          title={t.hasDeadline}
          value={form.deadline !== null}
          onChange={(on) => change({ deadline: on ? suggestedDeadline(form, today) : null })}
          style={INSET_SWITCH}
          testID="task-has-deadline"
        />
      )}
      {canHaveDeadline(form) && form.deadline && (
        <DateField
          label={t.deadline}
          value={form.deadline}
          onChange={(deadline) => change({ deadline })}
          error={errorOf('deadline')}
          testID="task-deadline"
        />
      )}
    </>
  );
}
