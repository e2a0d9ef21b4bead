import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { makeStyles, useTheme } from '../../ui/theme';
import { CONTENT_WIDTH, radius, space, type Variant } from '../../ui/tokens';
import { PetFigure } from './PetFigure';
import { LINE_WIDTH } from './voice/lines';
import { useSpeech } from './voice/speech';

/** An average letter's width in ems, with the room that wrapping wastes. */
const LETTER = 0.56;

/** It keeps room for the longest line, so the list never shifts. */
export function useGreetingLayout(): { size: number; variant: Variant; height: number } {
  const { type, scale } = useTheme();
  const { width } = useWindowDimensions();
  const [size, variant] = scale > 1.15 ? ([68, 'caption'] as const) : ([104, 'body'] as const);
  const { fontSize, lineHeight } = type[variant];
  const room = Math.min(width, CONTENT_WIDTH) - 2 * space.lg - size - space.sm - 2 * space.md;
  const rows = Math.ceil((LINE_WIDTH * LETTER * fontSize) / room);
  return { size, variant, height: Math.max(size, rows * lineHeight + 2 * space.md) };
}

/** The pet and its line, at the top of Tasks. */
export const Greeting = memo(function Greeting() {
  const styles = useStyles();
  const { size, variant, height } = useGreetingLayout();
  const line = useSpeech();
  return (
    <Row style={{ minHeight: height }}>
      <PetFigure size={size} />
      {line !== '' && (
        <View style={styles.bubble}>
          <View style={styles.tail} />
          <Text variant={variant} testID="pet-line">
            {line}
          </Text>
        </View>
      )}
    </Row>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    justifyContent: 'center',
    padding: space.md,
    borderRadius: radius.md + space.xs,
    backgroundColor: colors.card,
  },
  tail: {
    position: 'absolute',
    left: -5,
    width: 14,
    height: 14,
    borderRadius: 3,
    backgroundColor: colors.card,
    transform: [{ rotate: '45deg' }],
  },
}));
