import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { space } from '../tokens';
import { shownTicks } from './chart-data';

/** Labels grow less than other text, or they would leave no room for the picture. The readout grows fully. */
export const useLabelSize = (): number =>
  Math.round(11 * Math.min(1.25, Math.max(1, useTheme().scale)));

interface LabelProps {
  children: string;
  /** The point that the label is centred on. */
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'center';
}

export function Label({ children, x, y, width, align = 'center' }: LabelProps): ReactNode {
  const fontSize = useLabelSize();
  const box = { left: x - width / 2, top: y - fontSize, width, maxWidth: width };
  return (
    <Text
      variant="caption"
      tone="muted"
      numberOfLines={1}
      style={[styles.label, box, { fontSize, lineHeight: 2 * fontSize, textAlign: align }]}
    >
      {children}
    </Text>
  );
}

/** The labels under a picture that begins at `left`. */
export function Ticks({
  ticks,
  left,
  width,
}: {
  ticks: readonly string[];
  left: number;
  width: number;
}): ReactNode {
  const size = useLabelSize();
  return (
    <View style={{ height: size + space.sm }}>
      {width > 0 &&
        shownTicks(ticks, width, size).map((index) => (
          <Label
            key={index}
            x={left + ((index + 0.5) * width) / ticks.length}
            y={size}
            width={4 * size}
          >
            {ticks[index]!}
          </Label>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({ label: { position: 'absolute' } });
