import { type Efficiency, PART_NAMES, shareOf, WEIGHTS } from '@focus/core/stats/efficiency';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../i18n/text';
import { useToday } from '../../state/time';
import { Column, Row } from '../../ui/layout';
import { Ring } from '../../ui/progress';
import { Banner } from '../../ui/states';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { Meter, StatCard } from './parts';
import { suggestionFor } from './suggestion';
import { partText } from './summary';
import { efficiencyText } from './text';

export function EfficiencyCard({ efficiency }: { efficiency: Efficiency }): ReactNode {
  const t = useText(efficiencyText);
  const { scale } = useTheme();
  const { score, parts } = efficiency;
  const suggestion = suggestionFor(efficiency, useToday(), useLanguage());
  return (
    <StatCard title={t.title} testID="stats-efficiency">
      <Row wrap center gap="lg">
        <Column accessible role="img" aria-label={t.score(score)}>
          <Ring size={96} progress={(score ?? 0) / 100}>
            <Text variant="title" testID="efficiency-score">
              {score ?? '–'}
            </Text>
          </Ring>
        </Column>
        <Column gap="sm" style={{ flexGrow: 1, flexShrink: 1, flexBasis: 200 * scale }}>
          {PART_NAMES.map((name) => (
            <Meter
              key={name}
              title={t.parts[name]}
              shown={partText(parts[name])}
              share={shareOf(parts[name])}
            />
          ))}
        </Column>
      </Row>
      <Banner tone="accent" glyph={Lightbulb} text={suggestion} testID="efficiency-suggestion" />
      <Text variant="caption" tone="muted">
        {t.weights(WEIGHTS)}
      </Text>
    </StatCard>
  );
}
