import { type Day, isDay } from '@focus/core/calendar/day';
import type { ReactNode } from 'react';
import { clockTime, dateText } from '../i18n/dates';
import { LOCALES, useText } from '../i18n/text';
import { DateTimeInput, type DateTimeInputProps } from '../platform/DateTimeInput';
import { FieldNote } from './Field';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';
import { radius, space, TARGET } from './tokens';

interface Props<T> {
  label: string;
  value: T;
  onChange(value: T): void;
  hint?: string;
  error?: string | null;
  testID?: string;
}

function PickerRow({
  hint,
  error,
  ...input
}: Props<string> & Pick<DateTimeInputProps, 'mode' | 'shown'>): ReactNode {
  const { colors, dark, type } = useTheme();
  const { fontFamily, fontSize, fontWeight } = type.label;
  return (
    <Column gap="xs">
      <Row spread wrap>
        <Text variant="label">{input.label}</Text>
        <DateTimeInput
          {...input}
          locale={useText(LOCALES)}
          dark={dark}
          accent={colors.accent}
          style={{
            fontFamily,
            fontSize,
            fontWeight,
            color: colors.ink,
            backgroundColor: colors.sunken,
            borderRadius: radius.sm,
            minHeight: TARGET,
            paddingHorizontal: space.md,
          }}
        />
      </Row>
      <FieldNote hint={hint} error={error} />
    </Column>
  );
}

export function DateField({ onChange, ...rest }: Props<Day>): ReactNode {
  const shown = useText(dateText).dayWithYear(rest.value);
  return (
    <PickerRow
      {...rest}
      mode="date"
      shown={shown}
      onChange={(text) => isDay(text) && onChange(text)}
    />
  );
}

/** The value is minutes after midnight. */
export function TimeField({ value, onChange, ...rest }: Props<number>): ReactNode {
  return (
    <PickerRow
      {...rest}
      mode="time"
      value={clockTime(value)}
      shown={clockTime(value)}
      onChange={(text) => onChange(Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5)))}
    />
  );
}
