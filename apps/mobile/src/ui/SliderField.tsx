import type { ReactNode } from 'react';
import { Slider, type SliderProps } from '../platform/Slider';
import { Column, Row } from './layout';
import { Text } from './Text';
import { useTheme } from './theme';

export function SliderField(props: Omit<SliderProps, 'color' | 'trackColor'>): ReactNode {
  const { colors } = useTheme();
  return (
    <Column>
      <Row spread aria-hidden>
        <Text variant="label">{props.label}</Text>
        <Text variant="label" tone="muted">
          {props.shown}
        </Text>
      </Row>
      <Slider {...props} color={colors.accent} trackColor={colors.outline} />
    </Column>
  );
}
