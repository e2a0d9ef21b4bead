import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Animation } from '../../platform/keyframes';
import { Motion } from '../../platform/Motion';
import { useTheme } from '../../ui/theme';
import { PetFigure } from '../pet/PetFigure';

const GLOW: Animation = {
  duration: 900,
  frames: [{ scale: 0.6, opacity: 0, rotate: -20 }, { scale: 1.06, at: 0.6 }, {}],
};

const sparkle = (x: number, y: number, r: number): string =>
  `M${x} ${y - r}q0 ${r} ${r} ${r}q${-r} 0 ${-r} ${r}q0 ${-r} ${-r} ${-r}q${r} 0 ${r} ${-r}z`;

const SPARKLES = [sparkle(12, 26, 7), sparkle(89, 17, 5), sparkle(93, 62, 6), sparkle(6, 66, 4)];

/** The user's pet in a golden light. */
export function Halo({ size }: { size: number }): ReactNode {
  const { goldFill } = useTheme().colors;
  return (
    <View aria-hidden style={[styles.place, { width: size, height: size }]}>
      <Motion animation={GLOW} style={StyleSheet.absoluteFill}>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Circle cx={50} cy={52} r={44} fill={goldFill} opacity={0.16} />
          <Circle cx={50} cy={52} r={34} fill={goldFill} opacity={0.2} />
          <Path d={SPARKLES.join('')} fill={goldFill} />
        </Svg>
      </Motion>
      <PetFigure size={size * 0.8} />
    </View>
  );
}

const styles = StyleSheet.create({ place: { alignItems: 'center', justifyContent: 'center' } });
