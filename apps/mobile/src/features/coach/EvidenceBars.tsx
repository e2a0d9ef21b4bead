import type { Tally } from '@focus/core/coach/tally';
import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

export interface Bar {
  label: string;
  tally: Tally;
  /** In place of "done/of". */
  value?: string;
}

/** The first bar is the one that the finding is about. */
export function EvidenceBars({ bars }: { bars: readonly [Bar, Bar] }): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="sm">
      {bars.map(({ label, tally: { done, of }, value = `${done}/${of}` }, i) => (
        <Column key={label} gap="xs">
          <Row spread>
            <Text variant="caption">{label}</Text>
            <Text variant="caption">{value}</Text>
          </Row>
          <ProgressBar
            label={label}
            value={done}
            max={of}
            color={i === 0 ? colors.accent : colors.outline}
          />
        </Column>
      ))}
    </Column>
  );
}
