import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
  testID?: string;
}

interface SegmentedProps<T> {
  label: string;
  options: readonly Option<T>[];
  value: T;
  onChange(value: T): void;
}

/** One of two to four. */
export function Segmented<T>({ label, options, value, onChange }: SegmentedProps<T>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          testID={option.testID}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.chosenSegment]}
        >
          <Text variant="label" tone={option.value === value ? 'accent' : 'muted'} center>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  glyph?: Glyph;
  /** Leave it out for a chip that is only a button. */
  chosen?: boolean;
}

/** A radio when `chosen` is given; pass `role="checkbox"` where several can be chosen. */
export function Chip({ label, glyph, chosen, style, ...rest }: ChipProps): ReactNode {
  const styles = useStyles();
  const tone = chosen ? 'onAccent' : 'ink';
  return (
    <Touchable
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosenChip, style]}
      {...rest}
    >
      {glyph && <Icon glyph={glyph} size={18} tone={tone} />}
      <Text variant="label" tone={tone} center>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors, dark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: space.xs,
    borderRadius: radius.md + space.xs,
    backgroundColor: colors.sunken,
  },
  segment: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderRadius: radius.md,
  },
  chosenSegment: {
    backgroundColor: dark ? colors.ground : colors.card,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.08)',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs + 2,
    maxWidth: '100%',
    paddingHorizontal: space.md + 2,
    borderRadius: 22,
    backgroundColor: colors.sunken,
  },
  chosenChip: { backgroundColor: colors.accent },
}));
