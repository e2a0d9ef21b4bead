import { createContext, use } from 'react';
import {
  type ImageStyle,
  StyleSheet,
  type TextStyle,
  useWindowDimensions,
  type ViewStyle,
} from 'react-native';
import { FONT_FAMILY } from '../platform/shell';
import { type Palette, paletteFor } from './palette';
import { CONTENT_WIDTH, TYPE_SCALE, type Variant } from './tokens';

export interface ThemeChoice {
  accent: string;
  dark: boolean;
  fontSize: number;
  lineSpacing: number;
}

export interface Theme {
  dark: boolean;
  colors: Palette;
  /** The user's font size over the default. */
  scale: number;
  /** The text is large enough that rows give up their decoration, or stack. */
  largeText: boolean;
  type: Record<Variant, TextStyle & { fontSize: number; lineHeight: number }>;
}

const TIGHT_SPACING = 1.15;

export function createTheme({ accent, dark, fontSize, lineSpacing }: ThemeChoice): Theme {
  const scale = fontSize / 16;
  const type = Object.entries(TYPE_SCALE).map(([variant, { size, weight, follows }]) => {
    const scaled = Math.max(11, Math.round(size * (1 + (scale - 1) * follows)));
    const spacing = TIGHT_SPACING + (lineSpacing - TIGHT_SPACING) * follows;
    return [
      variant,
      {
        fontFamily: FONT_FAMILY,
        fontSize: scaled,
        fontWeight: weight,
        lineHeight: Math.round(scaled * spacing),
      },
    ];
  });
  return {
    dark,
    scale,
    largeText: scale > 1.2,
    colors: paletteFor(accent, dark),
    type: Object.fromEntries(type),
  };
}

/** Screens are built to hold font size 24 at a width of 320. */
const LARGEST_PER_POINT = 24 / 320;

/**
 * The chosen size times the system's text size, as far as the screen has room. The theme does this
 * rather than each text, so that layouts that follow `scale` follow the system too.
 */
export function useFontSize(chosen: number): number {
  const { fontScale, width, height } = useWindowDimensions();
  const largest = Math.min(width, height, CONTENT_WIDTH) * LARGEST_PER_POINT;
  return Math.min(chosen * fontScale, Math.max(chosen, largest));
}

export const ThemeContext = createContext<Theme | null>(null);

export const useTheme = (): Theme => use(ThemeContext)!;

/** Returns a hook. The styles are made once for each theme. */
export function makeStyles<T extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (theme: Theme) => T,
): () => T {
  const made = new WeakMap<Theme, T>();
  return function useStyles() {
    const theme = useTheme();
    if (!made.has(theme)) made.set(theme, StyleSheet.create(build(theme) as never));
    return made.get(theme)!;
  };
}
