import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Palette } from './palette';
import { makeStyles, useTheme } from './theme';
import type { Variant } from './tokens';

export type Tone = keyof Palette;

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  tone?: Tone;
  center?: boolean;
  /** Makes it a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'ink',
  center,
  level,
  style,
  ...rest
}: TextProps): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        styles.base,
        styles[variant],
        { color: colors[tone] },
        center && styles.center,
        style,
      ]}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...rest}
    />
  );
}

const useStyles = makeStyles(({ type }) => ({
  ...type,
  base: { fontVariant: ['tabular-nums'], flexShrink: 1, maxWidth: '100%' },
  center: { textAlign: 'center' },
}));
