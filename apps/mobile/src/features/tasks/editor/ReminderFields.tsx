import { dayAt, minuteOfDay } from '@focus/core/calendar/zone';
import { previewReminder } from '@focus/core/reminders/preview';
import type { ReactNode } from 'react';
import { clockTime, dateText } from '../../../i18n/dates';
import { useText } from '../../../i18n/text';
import { clock } from '../../../platform/clock';
import { NOTIFIES_WHEN_CLOSED } from '../../../platform/notifications';
import { useTimed } from '../../../state/time';
import { TimeField } from '../../../ui/DateTimeField';
import { SwitchRow } from '../../../ui/rows';
import { requestAccess } from '../../reminders/access';
import { ReminderBanner } from '../../reminders/ReminderBanner';
import { dayName } from '../day-name';
import { INSET_SWITCH } from '../inset-switch';
import type { Editing } from './draft';
import { editorText } from './text';

const nextFullHour = (): number =>
  ((Math.floor(minuteOfDay(clock.now(), clock.zone) / 60) + 1) % 24) * 60;

function ReminderTime({
  form,
  saved,
  change,
  errorOf,
  time,
}: Editing & { time: number }): ReactNode {
  const t = useText(editorText);
  const dates = useText(dateText);
  const outlook = useTimed((state, now) => {
    const at = previewReminder(form, saved, state, now, clock.zone);
    if (at === 'invalid') return '';
    if (at === 'never') return t.noReminder;
    const day = dayName(dayAt(at, clock.zone), dayAt(now, clock.zone), dates);
    return t.nextReminder(day, clockTime(minuteOfDay(at, clock.zone)));
  });
  return (
    <>
      <TimeField
        label={t.reminderTime}
        value={time}
        onChange={(reminderTime) => change({ reminderTime })}
        hint={[outlook, !NOTIFIES_WHEN_CLOSED && t.onlyWhileOpen].filter(Boolean).join('\n')}
        error={errorOf('reminderTime')}
        testID="task-reminder-time"
      />
      <ReminderBanner />
    </>
  );
}

export function ReminderFields(editing: Editing): ReactNode {
  const { reminderTime } = editing.form;
  return (
    <>
      <SwitchRow
        title={useText(editorText).reminder}
        value={reminderTime !== null}
        onChange={(on) => {
          editing.change({ reminderTime: on ? nextFullHour() : null });
          // A browser shows its question only in answer to a tap.
          if (on) void requestAccess();
        }}
        style={INSET_SWITCH}
        testID="task-reminder"
      />
      {reminderTime !== null && <ReminderTime {...editing} time={reminderTime} />}
    </>
  );
}
