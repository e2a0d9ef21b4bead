import type { Day } from '@focus/core/calendar/day';
import { dayProgress } from '@focus/core/tasks/agenda';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Coffee from 'lucide-react-native/icons/coffee';
import { memo, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { dateText } from '../../../i18n/dates';
import { useText } from '../../../i18n/text';
import { useStore } from '../../../state/store';
import { Icon, IconTile } from '../../../ui/Icon';
import { Card, Column, Row } from '../../../ui/layout';
import { Ring } from '../../../ui/progress';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';
import { tasksText } from '../text';

function useDayProgress(today: Day): ReturnType<typeof dayProgress> {
  const tasks = useStore((state) => state.tasks);
  const sessions = useStore((state) => state.sessions);
  return useMemo(() => dayProgress(tasks.values(), sessions, today), [tasks, sessions, today]);
}

function DayProgress({ today }: { today: Day }): ReactNode {
  const styles = useStyles();
  const t = useText(tasksText);
  const { done, total } = useDayProgress(today);
  if (total === 0) return null;
  return (
    <Row style={styles.pill}>
      <Ring size={22} thickness={4.5} progress={done / total} />
      <Text variant="caption" testID="tasks-progress">
        {t.dayProgress(done, total)}
      </Text>
    </Row>
  );
}

// Only ink is sure to be readable over a photo, so what stands on the ground has no other tone.
export const TodayHeading = memo(function TodayHeading({ today }: { today: Day }): ReactNode {
  return (
    <Row spread wrap style={useStyles().today}>
      <Column>
        <Text variant="heading" level={2}>
          {useText(tasksText).groups.today}
        </Text>
        <Text variant="caption" testID="tasks-date">
          {useText(dateText).dayWithWeekday(today)}
        </Text>
      </Column>
      <DayProgress today={today} />
    </Row>
  );
});

interface FoldProps {
  group: 'upcoming' | 'done';
  count: number;
  folded: boolean;
  onToggle(group: FoldProps['group']): void;
}

export const FoldingHeading = memo(function FoldingHeading({
  group,
  count,
  folded,
  onToggle,
}: FoldProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="heading" aria-level={2}>
      <Touchable
        aria-expanded={!folded}
        onPress={() => onToggle(group)}
        style={styles.fold}
        testID={`tasks-${group}`}
      >
        <Text variant="heading">{useText(tasksText).groups[group]}</Text>
        <Row gap="xs" style={styles.count}>
          <Text variant="caption" tone="muted">
            {count}
          </Text>
          <Icon glyph={folded ? ChevronDown : ChevronUp} size={16} tone="muted" />
        </Row>
      </Touchable>
    </View>
  );
});

/** Stands in for an empty Today. */
export function ClearDay({ today }: { today: Day }): ReactNode {
  const t = useText(tasksText);
  const { done } = useDayProgress(today);
  return (
    <Card style={useStyles().clear}>
      <IconTile glyph={Coffee} />
      <Text tone="muted">{done > 0 ? t.allDone : t.nothingDue}</Text>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  today: { paddingLeft: space.xs, paddingVertical: space.md },
  pill: {
    paddingLeft: space.sm,
    paddingRight: space.md,
    paddingVertical: space.sm - 1,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  fold: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: space.sm,
    marginBottom: space.xs,
    paddingLeft: space.xs,
  },
  count: {
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.sunken,
  },
  clear: { flexDirection: 'row', alignItems: 'center', marginBottom: space.sm },
}));
