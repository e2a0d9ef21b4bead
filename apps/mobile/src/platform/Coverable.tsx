import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

export type CoverableProps = ViewProps & { covered: boolean };

/** A view that another covers completely at times. It keeps its state, and is out of reach meanwhile. */
export function Coverable({ covered, ...rest }: CoverableProps): ReactNode {
  return <View aria-hidden={covered} {...rest} />;
}
