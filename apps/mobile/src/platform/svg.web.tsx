import type { ReactNode, SVGProps } from 'react';

// Stands in for react-native-svg, whose own web build converts every attribute of every shape.
// So give a shape only what SVG itself takes, with `transform` as a string.

export function Svg({ testID, ...rest }: SVGProps<SVGSVGElement> & { testID?: string }): ReactNode {
  return <svg data-testid={testID} {...rest} />;
}

export { Svg as default };

export const Circle = 'circle';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Line = 'line';
export const Path = 'path';
export const Polygon = 'polygon';
export const Polyline = 'polyline';
export const Rect = 'rect';
export const Text = 'text';
