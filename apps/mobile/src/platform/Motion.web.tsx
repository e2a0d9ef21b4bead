import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { type Animation, fullFrames, type MotionProps } from './keyframes';

export const useReducedMotion = create<boolean>((set) => {
  const query = matchMedia('(prefers-reduced-motion: reduce)');
  query.addEventListener('change', () => set(query.matches, true));
  return query.matches;
});

/** What loops is ambient. It moves 30 times a second, all of it in step, so that the browser draws half the frames. */
const STEP_MS = 1000 / 30;
const stepsIn = (ms: number): number => Math.round(ms / STEP_MS);

function timingOf({ duration, delay = 0, loop }: Animation): KeyframeAnimationOptions {
  if (!loop) return { duration, delay, fill: 'both' };
  return {
    duration: stepsIn(duration) * STEP_MS,
    delay: stepsIn(delay) * STEP_MS,
    easing: `steps(${stepsIn(duration)})`,
    iterations: Infinity,
    fill: 'both',
  };
}

export function Motion({ animation: wanted, style, children }: MotionProps): ReactNode {
  const animation = useReducedMotion() ? null : wanted;
  const element = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    if (!animation) return;
    const playing = element.current?.animate(
      fullFrames(animation).map(({ at, opacity, x, y, rotate, scaleX, scaleY }) => ({
        offset: at,
        opacity,
        transform: `translate(${x}px, ${y}px) rotate(${rotate}deg) scale(${scaleX}, ${scaleY})`,
        easing: 'ease-in-out',
      })),
      timingOf(animation),
    );
    if (playing && animation.loop)
      playing.startTime = stepsIn(Number(document.timeline.currentTime)) * STEP_MS;
    return () => playing?.cancel();
  }, [animation]);

  return (
    <View ref={element as never} style={style}>
      {children}
    </View>
  );
}
