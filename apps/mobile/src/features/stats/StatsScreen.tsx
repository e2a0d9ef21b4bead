import { mondayOf } from '@focus/core/calendar/day';
import type { ReactNode } from 'react';
import { commonText } from '../../i18n/common';
import { dateText } from '../../i18n/dates';
import { defineText, useText } from '../../i18n/text';
import { useStore } from '../../state/store';
import { useToday } from '../../state/time';
import { Card } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';

const statsText = defineText({ week: 'Focus this week' }, { week: '本周专注' });

export function StatsScreen(): ReactNode {
  const today = useToday();
  const minutes = useStore((state) => state.sessions)
    .filter(({ day, deleted }) => !deleted && day >= mondayOf(today) && day <= today)
    .reduce((sum, session) => sum + session.actualMin, 0);
  return (
    <Screen kind="tab" title={useText(commonText).tabs.Stats}>
      <Card gap="xs">
        <Text tone="muted">{useText(statsText).week}</Text>
        <Text variant="title">{useText(dateText).duration(minutes)}</Text>
      </Card>
    </Screen>
  );
}
