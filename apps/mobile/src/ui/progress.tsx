import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from './theme';
import { radius } from './tokens';

interface BarProps {
  label: string;
  value: number;
  max?: number;
  color?: string;
  testID?: string;
}

const share = (value: number): number => Math.min(1, Math.max(0, value || 0));

export function ProgressBar({ label, value, max = 100, color, testID }: BarProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      // Native code takes only whole numbers.
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      testID={testID}
      style={[styles.bar, { backgroundColor: colors.sunken }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${share(value / max) * 100}%`, backgroundColor: color ?? colors.accent },
        ]}
      />
    </View>
  );
}

interface RingProps {
  size: number;
  /** From 0 to 1. */
  progress: number;
  thickness?: number;
  children?: ReactNode;
}

/** Decoration around `children`, which say the value in words. */
export function Ring({ size, progress, thickness = 10, children }: RingProps): ReactNode {
  const { colors } = useTheme();
  const r = (size - thickness) / 2;
  const length = 2 * Math.PI * r;
  const circle = { cx: size / 2, cy: size / 2, r, fill: 'none', strokeWidth: thickness };
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.sunken} />
          {share(progress) > 0 && (
            <Circle
              {...circle}
              stroke={colors.accent}
              strokeLinecap="round"
              strokeDasharray={[length * share(progress), length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 10, borderRadius: radius.round, overflow: 'hidden' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
