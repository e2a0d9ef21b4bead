import { type Benefit, BENEFITS } from '@focus/core/membership/benefits';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Cloud from 'lucide-react-native/icons/cloud';
import FileDown from 'lucide-react-native/icons/file-down';
import Palette from 'lucide-react-native/icons/palette';
import Pipette from 'lucide-react-native/icons/pipette';
import Target from 'lucide-react-native/icons/target';
import Timer from 'lucide-react-native/icons/timer';
import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactNode } from 'react';
import { useText } from '../../i18n/text';
import { type Glyph, IconTile } from '../../ui/Icon';
import { Card, Column, Row, Section } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { benefitText } from './benefit-text';
import { membershipText } from './text';

export const BENEFIT_GLYPHS: Record<Benefit, Glyph> = {
  sessions: Timer,
  tasks: Target,
  themes: Palette,
  customColor: Pipette,
  statistics: ChartColumn,
  sync: Cloud,
  leaderboard: Trophy,
  export: FileDown,
};

export function Benefits(): ReactNode {
  const benefits = useText(benefitText);
  return (
    <Section title={useText(membershipText).benefits}>
      <Card gap="lg">
        {BENEFITS.map((benefit) => (
          <Row key={benefit} gap="md" accessible testID={`benefit-${benefit}`}>
            <IconTile glyph={BENEFIT_GLYPHS[benefit]} tone="gold" />
            <Column grow>
              <Text variant="label">{benefits[benefit].name}</Text>
              <Text variant="caption" tone="muted">
                {benefits[benefit].free}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
