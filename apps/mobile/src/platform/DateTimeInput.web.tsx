import { type CSSProperties, type ReactNode, useState } from 'react';
import type { DateTimeInputProps } from './DateTimeInput';

export function DateTimeInput(props: DateTimeInputProps): ReactNode {
  // The input is empty while a date is half typed. That stays here, and is dropped on leaving.
  const [unfinished, setUnfinished] = useState(false);
  const { paddingHorizontal, ...style } = props.style;
  return (
    <input
      type={props.mode}
      max={props.mode === 'date' ? '9999-12-31' : undefined}
      value={unfinished ? '' : props.value}
      aria-label={props.label}
      data-testid={props.testID}
      style={
        {
          ...style,
          paddingInline: paddingHorizontal,
          border: 0,
          maxWidth: '100%',
          boxSizing: 'border-box',
        } as CSSProperties
      }
      onBlur={() => setUnfinished(false)}
      onChange={({ target: { value } }) => {
        setUnfinished(value === '');
        if (value !== '') props.onChange(value);
      }}
    />
  );
}
