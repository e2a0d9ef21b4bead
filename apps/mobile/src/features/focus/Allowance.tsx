import { dayAt } from '@focus/core/calendar/zone';
import { sessionsLeft } from '@focus/core/focus/daily-limit';
import { giveUpsLeft } from '@focus/core/focus/give-ups';
import type { ReactNode } from 'react';
import { useText } from '../../i18n/text';
import { clock } from '../../platform/clock';
import { useTimed } from '../../state/time';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { focusText } from './text';

export const useGiveUpsLeft = (): number =>
  useTimed((state, now) => giveUpsLeft(state, dayAt(now, clock.zone)));

/** The free sessions left today, for those who have a limit, and the give-ups left this week. */
export function Allowance(): ReactNode {
  const t = useText(focusText);
  const sessions = useTimed((state, now) => sessionsLeft(state, now, dayAt(now, clock.zone)));
  const giveUps = t.giveUpsLeft(useGiveUpsLeft());
  const between = useTheme().scale > 1 ? '\n' : ' · ';
  return (
    <Text variant="caption" tone="muted" center testID="focus-allowance">
      {sessions === Infinity ? giveUps : t.sessionsLeft(sessions) + between + giveUps}
    </Text>
  );
}
