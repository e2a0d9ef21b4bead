import { type ReactNode, useLayoutEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, Animated, Easing } from 'react-native';
import { create } from 'zustand';
import { type Animation, fullFrames, type MotionProps, type REST } from './keyframes';

export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced, true));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced, true));
  return false;
});

// The native driver cannot ease between frames, so each stretch is sampled from the curve.
const SAMPLES = [1, 2, 3, 4, 5, 6].map((n) => [n / 6, Easing.inOut(Easing.ease)(n / 6)] as const);

const AT_REST: Animation = { frames: [{}, {}], duration: 0 };

function styleOf(animation: Animation, progress: Animated.Value): object {
  const frames = fullFrames(animation);
  const track = (key: keyof typeof REST | 'at'): number[] =>
    frames.flatMap((frame, i) => {
      const from = frames[i - 1]?.[key];
      if (from === undefined) return frame[key];
      return SAMPLES.map(
        ([even, eased]) => from + (frame[key] - from) * (key === 'at' ? even : eased),
      );
    });
  const inputRange = track('at');
  const along = (key: keyof typeof REST): unknown =>
    progress.interpolate({ inputRange, outputRange: track(key) });
  const degrees = track('rotate').map((angle) => `${angle}deg`);
  return {
    opacity: along('opacity'),
    transform: [
      { translateX: along('x') },
      { translateY: along('y') },
      { rotate: progress.interpolate({ inputRange, outputRange: degrees }) },
      { scaleX: along('scaleX') },
      { scaleY: along('scaleY') },
    ],
  };
}

/** Plays keyframes off the JavaScript thread, without rendering. */
export function Motion({ animation: wanted, style, children }: MotionProps): ReactNode {
  const animation = useReducedMotion() ? null : wanted;
  const [progress] = useState(() => new Animated.Value(0));
  // Android leaves a view where the native driver last put it, so the driver also brings it to rest.
  const [moved, setMoved] = useState(animation !== null);
  if (animation && !moved) setMoved(true);
  const moving = useMemo(
    () => moved && styleOf(animation ?? AT_REST, progress),
    [animation, moved, progress],
  );

  // Before the view is drawn, or a new animation would show its last frame first.
  useLayoutEffect(() => {
    if (!animation) return;
    const { duration, delay = 0, loop } = animation;
    const once = Animated.timing(progress, {
      toValue: 1,
      duration,
      easing: Easing.linear,
      useNativeDriver: true,
    });
    const playing = loop ? Animated.loop(once) : once;
    progress.setValue(0);
    const timer = setTimeout(() => playing.start(), delay);
    return () => {
      clearTimeout(timer);
      playing.stop();
    };
  }, [animation, progress]);

  return <Animated.View style={[style, moving]}>{children}</Animated.View>;
}
