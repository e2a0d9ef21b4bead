import type { ReactNode } from 'react';
import type { SliderProps } from './Slider';

export function Slider(props: SliderProps): ReactNode {
  return (
    <input
      type="range"
      aria-label={props.label}
      aria-valuetext={props.shown}
      value={props.value}
      min={props.min}
      max={props.max}
      onChange={(event) => props.onChange(event.target.valueAsNumber)}
      style={{ width: '100%', height: 44, margin: 0, accentColor: props.color, cursor: 'pointer' }}
      data-testid={props.testID}
    />
  );
}
