import Crown from 'lucide-react-native/icons/crown';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { commonText } from '../i18n/common';
import { useText } from '../i18n/text';
import { type Glyph, Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space } from './tokens';

interface Props {
  label: string;
  glyph?: Glyph;
  tone?: 'accent' | 'gold' | 'danger' | 'muted';
  testID?: string;
}

export function Badge({ label, glyph, tone = 'accent', testID }: Props): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = colors[tone === 'muted' ? 'sunken' : (`${tone}Soft` as const)];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
      {glyph && <Icon glyph={glyph} size={14} tone={tone} />}
      <Text variant="caption" tone={tone} testID={testID}>
        {label}
      </Text>
    </Row>
  );
}

export function MembersBadge(): ReactNode {
  return <Badge tone="gold" glyph={Crown} label={useText(commonText).members} />;
}

export function Coin({ size = 20 }: { size?: number }): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={11} fill="#e39a1f" />
        <Circle cx={12} cy={12} r={8.4} fill="#fbc94f" />
        <Path
          d="M12 6.600l1.600 3.400 3.700.500-2.700 2.500.700 3.700-3.300-1.800-3.300 1.800.700-3.700-2.700-2.500 3.700-.500z"
          fill="#e39a1f"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: space.sm + 2,
    paddingVertical: space.xs,
    borderRadius: radius.md,
  },
});
