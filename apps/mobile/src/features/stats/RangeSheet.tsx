import type { Day, DayRange } from '@focus/core/calendar/day';
import { type Period, rangeProblem } from '@focus/core/stats/period';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import { type ReactNode, useState } from 'react';
import { useText } from '../../i18n/text';
import { Button } from '../../ui/Button';
import { DateField } from '../../ui/DateTimeField';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/rows';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { statsText } from './text';

interface Props {
  initial: DayRange;
  today: Day;
  onChoose(period: Period): void;
  onClose(): void;
}

export function RangeSheet({ initial, today, onChoose, onClose }: Props): ReactNode {
  const t = useText(statsText);
  const [range, setRange] = useState(initial);
  const problem = rangeProblem(range, today);
  const error = problem && t.rangeProblems[problem];
  return (
    <Sheet title={t.otherRanges} onClose={onClose}>
      <Card flush>
        <ListRow
          glyph={InfinityIcon}
          title={t.allTime}
          onPress={() => onChoose({ kind: 'all' })}
          testID="period-all"
        />
      </Card>
      <Card>
        <Text tone="muted">{t.custom}</Text>
        <DateField
          label={t.from}
          value={range.from}
          error={problem === 'too-early' ? error : null}
          onChange={(from) => setRange({ ...range, from })}
          testID="range-from"
        />
        <DateField
          label={t.to}
          value={range.to}
          error={problem === 'too-early' ? null : error}
          onChange={(to) => setRange({ ...range, to })}
          testID="range-to"
        />
      </Card>
      <Button
        label={t.showRange}
        disabled={problem !== null}
        onPress={() => onChoose({ kind: 'custom', ...range })}
        testID="confirm"
      />
    </Sheet>
  );
}
