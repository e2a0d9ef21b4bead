import NativeSlider from '@react-native-community/slider';
import type { ReactNode } from 'react';

export interface SliderProps {
  label: string;
  /** A whole number, as are `min` and `max`. */
  value: number;
  min: number;
  max: number;
  /** The value as a screen reader should say it. */
  shown: string;
  color: string;
  trackColor: string;
  onChange(value: number): void;
  testID?: string;
}

export function Slider(props: SliderProps): ReactNode {
  return (
    <NativeSlider
      accessibilityLabel={props.label}
      accessibilityValue={{ text: props.shown }}
      value={props.value}
      minimumValue={props.min}
      maximumValue={props.max}
      step={1}
      tapToSeek
      minimumTrackTintColor={props.color}
      maximumTrackTintColor={props.trackColor}
      thumbTintColor={props.color}
      onValueChange={(value) => props.onChange(Math.round(value))}
      style={{ height: 44 }}
      testID={props.testID}
    />
  );
}
