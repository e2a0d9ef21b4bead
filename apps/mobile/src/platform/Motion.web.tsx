import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';
import { type Animation, fullFrames, type MotionProps, REST } from './keyframes';

export const useReducedMotion = create<boolean>((set) => {
  const query = matchMedia('(prefers-reduced-motion: reduce)');
  query.addEventListener('change', () => set(query.matches, true));
  return query.matches;
});

/** What loops is ambient. It moves 15 times a second, as a cartoon does, and all of it in step, so that the browser draws a quarter of the frames. */
const STEP_MS = 1000 / 15;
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

type Frame = ReturnType<typeof fullFrames>[number];

const TRANSFORMS: ((frame: Frame) => string)[] = [
  ({ x, y }) => `translate(${x}px, ${y}px)`,
  ({ rotate }) => `rotate(${rotate}deg)`,
  ({ scaleX, scaleY }) => `scale(${scaleX}, ${scaleY})`,
];

/** Only what leaves its rest, since the main thread works out every property in each frame that it draws. */
function keyframesOf(animation: Animation): Keyframe[] {
  const frames = fullFrames(animation);
  const fades = frames.some(({ opacity }) => opacity !== REST.opacity);
  const moves = TRANSFORMS.filter((of) =>
    frames.some((frame) => of(frame) !== of({ ...REST, at: 0 })),
  );
  return frames.map((frame) => ({
    offset: frame.at,
    easing: 'ease-in-out',
    ...(fades && { opacity: frame.opacity }),
    ...(moves.length > 0 && { transform: moves.map((of) => of(frame)).join(' ') }),
  }));
}

export function Motion({ animation: wanted, style, children }: MotionProps): ReactNode {
  const animation = useReducedMotion() ? null : wanted;
  const element = useRef<HTMLElement>(null);

  useLayoutEffect(() => {
    if (!animation) return;
    const playing = element.current?.animate(keyframesOf(animation), timingOf(animation));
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
