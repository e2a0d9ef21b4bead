import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, Path, Rect } from 'react-native-svg';
import { Column } from '../../ui/layout';
import { useTheme } from '../../ui/theme';
import { PetFigure } from '../pet/PetFigure';

/** The user's pet on the top step. */
export function Podium(): ReactNode {
  const { colors } = useTheme();
  return (
    <Column center aria-hidden>
      <View style={{ marginBottom: -14, zIndex: 1 }}>
        <PetFigure size={112} />
      </View>
      <Svg width={228} height={84} viewBox="0 0 228 84">
        <Ellipse cx={114} cy={77} rx={112} ry={7} fill={colors.sunken} />
        <Rect x={12} y={26} width={76} height={52} rx={12} fill={colors.accentSoft} />
        <Rect x={140} y={40} width={76} height={38} rx={12} fill={colors.accentSoft} />
        <Rect x={72} y={2} width={84} height={76} rx={14} fill={colors.goldFill} />
        <Path
          d="M114 22l5.600 11.800 12.900 1.700-9.400 8.900 2.400 12.800-11.500-6.300-11.500 6.300 2.400-12.800-9.400-8.900 12.900-1.700z"
          fill="#fff8e6"
          stroke="#fff8e6"
          strokeWidth={3}
          strokeLinejoin="round"
        />
        {[35, 49, 174, 186, 198].map((x) => (
          <Circle key={x} cx={x} cy={x < 114 ? 52 : 59} r={4} fill={colors.accent} />
        ))}
      </Svg>
    </Column>
  );
}
