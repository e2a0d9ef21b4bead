import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

export const REST = { opacity: 1, x: 0, y: 0, rotate: 0, scaleX: 1, scaleY: 1 };

/** `x` and `y` are points and `rotate` degrees. `at` runs from 0 to 1; frames without it are spread evenly. */
export type Keyframe = Partial<typeof REST> & { scale?: number; at?: number };

/** Define it outside the component: a new object restarts the animation. */
export interface Animation {
  frames: readonly Keyframe[];
  duration: number;
  delay?: number;
  loop?: boolean;
}

export interface MotionProps {
  /** With null, or with "reduce motion" on, the children stand at rest. */
  animation: Animation | null;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export const fullFrames = ({ frames }: Animation): (typeof REST & { at: number })[] =>
  frames.map(({ scale = 1, ...frame }, i) => ({
    ...REST,
    scaleX: scale,
    scaleY: scale,
    at: i / (frames.length - 1),
    ...frame,
  }));
