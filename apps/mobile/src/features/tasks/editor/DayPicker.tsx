import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../ui/Text';
import { makeStyles } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

interface Props {
  label: string;
  days: readonly number[];
  chosen: readonly number[];
  shown(day: number): string;
  spoken(day: number): string;
  onChange(chosen: number[]): void;
  /** Each day's number follows it. */
  testID: string;
}

/** Days to choose from, seven to a line. */
export function DayPicker({
  label,
  days,
  chosen,
  shown,
  spoken,
  onChange,
  testID,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={styles.grid}>
      {days.map((day) => {
        const on = chosen.includes(day);
        return (
          <Touchable
            key={day}
            role="checkbox"
            aria-checked={on}
            aria-label={spoken(day)}
            onPress={() => onChange(on ? chosen.filter((each) => each !== day) : [...chosen, day])}
            style={styles.cell}
            testID={`${testID}-${day}`}
          >
            <View style={[styles.day, on && styles.chosen]}>
              <Text variant="caption" tone={on ? 'onAccent' : 'ink'}>
                {shown(day)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  cell: { width: '14.28%', minWidth: 0, minHeight: 46, padding: 2 },
  day: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  chosen: { backgroundColor: colors.accent },
}));
