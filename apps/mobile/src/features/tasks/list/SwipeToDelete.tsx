import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { PanResponder, Platform, StyleSheet, View } from 'react-native';
import type { Animation } from '../../../platform/keyframes';
import { Motion } from '../../../platform/Motion';
import { Icon } from '../../../ui/Icon';
import { useTheme } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const BUTTON_WIDTH = 72;
/** Letting go past this deletes. */
const THRESHOLD = 110;
const SLOP = 12;
const OFF_SCREEN = 640;
const SLIDE_MS = 160;

/** Where a row stands that is not at rest, and how it gets there. */
interface Shift {
  x: number;
  slide: Animation | null;
}

const slidTo =
  (x: number) =>
  (from: Shift | null): Shift => ({
    x,
    slide: { duration: SLIDE_MS, frames: [{ x: (from?.x ?? 0) - x }, {}] },
  });

interface Props {
  label: string;
  /** Resolves once the row is gone, or is to stay. */
  onDelete(): Promise<unknown>;
  children: ReactNode;
  testID?: string;
}

/** The button under the row is there for screen readers, and slides into view for the keyboard. */
export function SwipeToDelete({ label, onDelete, children, testID }: Props): ReactNode {
  const { colors } = useTheme();
  const [shift, setShift] = useState<Shift | null>(null);
  const latest = useRef(onDelete);
  useLayoutEffect(() => void (latest.current = onDelete));

  useEffect(() => {
    if (shift?.x !== 0 || !shift.slide) return;
    const timer = setTimeout(() => setShift(null), SLIDE_MS);
    return () => clearTimeout(timer);
  }, [shift]);

  const [{ panHandlers }] = useState(() => {
    async function remove(): Promise<void> {
      setShift(slidTo(-OFF_SCREEN));
      await latest.current();
      // A phone's list reuses this view for another task.
      setShift(null);
    }
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -SLOP && -dx > Math.abs(dy) * 2,
      onPanResponderGrant: () => setShift({ x: 0, slide: null }),
      onPanResponderMove: (_, { dx }) => setShift({ x: Math.min(0, dx), slide: null }),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => (dx < -THRESHOLD ? void remove() : setShift(slidTo(0))),
      onPanResponderTerminate: () => setShift(slidTo(0)),
    });
  });

  return (
    <View
      testID={testID}
      style={[styles.frame, shift && { backgroundColor: colors.dangerSoft }]}
      {...panHandlers}
    >
      {/* Without pointer events, the end of a drag with a mouse is no click on the row. */}
      <Motion
        animation={shift?.slide ?? null}
        style={[styles.front, shift && [styles.inert, { left: shift.x }]]}
      >
        {children}
      </Motion>
      <Touchable
        aria-label={label}
        testID="task-delete"
        style={styles.button}
        onPress={() => void onDelete().then(() => setShift(slidTo(0)))}
        onBlur={() => setShift(slidTo(0))}
        onFocus={() => setShift(slidTo(-BUTTON_WIDTH))}
      >
        {shift && <Icon glyph={Trash} size={22} tone="danger" />}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    marginBottom: space.sm,
    borderRadius: radius.lg,
    // Leaves sideways drags to the row, where a browser would take them for scrolling.
    ...(Platform.OS === 'web' && { touchAction: 'pan-y', userSelect: 'none' }),
  },
  front: { zIndex: 1 },
  inert: { pointerEvents: 'none' },
  button: {
    position: 'absolute',
    top: space.sm,
    bottom: space.sm,
    right: space.sm,
    width: BUTTON_WIDTH - space.lg,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
  },
});
