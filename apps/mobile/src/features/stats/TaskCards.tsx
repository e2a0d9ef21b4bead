import type { PeriodStats } from '@focus/core/stats/period-stats';
import { type ReactNode, useState } from 'react';
import { dateText } from '../../i18n/dates';
import { useLanguage, useText } from '../../i18n/text';
import { openPage } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Chart } from '../../ui/charts/Chart';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { completionChart } from './chart-models';
import { Meter, StatCard, useModel } from './parts';
import { habitDetail, percentText, timeShares } from './summary';
import { statsText } from './text';

const FIRST_HABITS = 5;

export function TimeByTaskCard({ stats }: { stats: PeriodStats }): ReactNode {
  const language = useLanguage();
  const { colors } = useTheme();
  const shares = timeShares(stats, language);
  if (shares.length === 0) return null;
  return (
    <StatCard title={statsText[language].byTask} testID="stats-by-task">
      {shares.map(({ key, title, minutes, isTask }) => (
        <Meter
          key={key}
          title={title}
          shown={dateText[language].duration(minutes)}
          share={minutes / stats.focus.minutes}
          color={isTask ? undefined : colors.outline}
        />
      ))}
    </StatCard>
  );
}

export function CompletionCard({ stats }: { stats: PeriodStats }): ReactNode {
  const t = useText(statsText);
  const chart = useModel(completionChart, stats);
  const { done, due, percent } = stats.completions;
  return (
    <StatCard title={t.completion} testID="stats-completion">
      {due === 0 ? (
        <Text tone="muted">{t.noTasks}</Text>
      ) : (
        <Meter title={t.doneOf(done, due)} shown={percentText(percent)} share={done / due} />
      )}
      {chart && <Chart chart={chart} testID="chart-completion" />}
    </StatCard>
  );
}

export function HabitsCard({ stats: { habits } }: { stats: PeriodStats }): ReactNode {
  const t = useText(statsText);
  const language = useLanguage();
  const [all, setAll] = useState(false);
  return (
    <StatCard title={t.habits} testID="stats-habits">
      {habits.length === 0 && <Text tone="muted">{t.noHabits}</Text>}
      {habits.slice(0, all ? undefined : FIRST_HABITS).map((habit) => (
        <Touchable
          key={habit.taskId}
          onPress={() => openPage('TaskDetail', { taskId: habit.taskId })}
          testID="stats-habit"
        >
          <Meter
            title={habit.title}
            shown={percentText(habit.inPeriod.percent)}
            share={(habit.inPeriod.percent ?? 0) / 100}
            detail={habitDetail(habit, language)}
          />
        </Touchable>
      ))}
      {habits.length > FIRST_HABITS && (
        <Button
          small
          kind="quiet"
          label={all ? t.showFewer : t.showAll(habits.length)}
          aria-expanded={all}
          onPress={() => setAll(!all)}
        />
      )}
    </StatCard>
  );
}
