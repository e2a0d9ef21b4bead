import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from './Text';
import { useTheme } from './theme';

/** Import one from `lucide-react-native/icons/NAME`. */
export type Glyph = LucideIcon;

/** Decoration: whatever holds it carries the label. */
export function Icon({
  glyph: Shape,
  size = 20,
  tone = 'ink',
}: {
  glyph: Glyph;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Shape size={size} color={colors[tone]} strokeWidth={2.2} />
    </View>
  );
}

/** An icon on a tinted tile. */
export function IconTile({
  glyph,
  tone = 'accent',
  size = 40,
}: {
  glyph: Glyph;
  tone?: 'accent' | 'gold' | 'danger';
  size?: number;
}): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.35,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[`${tone}Soft`],
      }}
    >
      <Icon glyph={glyph} size={size / 2} tone={tone} />
    </View>
  );
}
