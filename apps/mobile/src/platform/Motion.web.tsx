import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { fullFrames, type MotionProps } from './keyframes';

export const useReducedMotion = create<boolean>((set) => {
  const query = matchMedia('(prefers-reduced-motion: reduce)');
  query.addEventListener('change', () => set(query.matches, true));
  return query.matches;
});

export function Motion({ animation: wanted, style, children }: MotionProps): ReactNode {
  const animation = useReducedMotion() ? null : wanted;
  const element = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    if (!animation) return;
    const { duration, delay = 0, loop } = animation;
    const playing = element.current?.animate(
      fullFrames(animation).map(({ at, opacity, x, y, rotate, scaleX, scaleY }) => ({
        offset: at,
        opacity,
        transform: `translate(${x}px, ${y}px) rotate(${rotate}deg) scale(${scaleX}, ${scaleY})`,
        easing: 'ease-in-out',
      })),
      { duration, delay, iterations: loop ? Infinity : 1, fill: 'both' },
    );
    return () => playing?.cancel();
  }, [animation]);

  return (
    <View ref={element as never} style={style}>
      {children}
    </View>
  );
}
