import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { Animated, PanResponder, Platform, StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/Icon';
import { useTheme } from '../../../ui/theme';
import { radius, space } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const BUTTON_WIDTH = 72;
/** Letting go past this deletes. */
const THRESHOLD = 110;
const SLOP = 12;
const OFF_SCREEN = 640;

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
  const [open, setOpen] = useState(false);
  const latest = useRef(onDelete);
  useLayoutEffect(() => void (latest.current = onDelete));

  const [{ offset, handlers, slideTo }] = useState(() => {
    const x = new Animated.Value(0);
    const slide = (toValue: number): void =>
      Animated.timing(x, { toValue, duration: 160, useNativeDriver: Platform.OS !== 'web' }).start(
        ({ finished }) => finished && toValue === 0 && setOpen(false),
      );
    async function remove(): Promise<void> {
      slide(-OFF_SCREEN);
      await latest.current();
      // The list reuses this view for another task.
      x.setValue(0);
      setOpen(false);
    }
    const { panHandlers } = PanResponder.create({
      onMoveShouldSetPanResponderCapture: (_, { dx, dy }) => dx < -SLOP && -dx > Math.abs(dy) * 2,
      onPanResponderGrant: () => setOpen(true),
      onPanResponderMove: (_, { dx }) => x.setValue(Math.min(0, dx)),
      onPanResponderTerminationRequest: () => false,
      onPanResponderRelease: (_, { dx }) => (dx < -THRESHOLD ? void remove() : slide(0)),
      onPanResponderTerminate: () => slide(0),
    });
    return { offset: { transform: [{ translateX: x }] }, handlers: panHandlers, slideTo: slide };
  });

  return (
    <View
      testID={testID}
      style={[styles.frame, open && { backgroundColor: colors.dangerSoft }]}
      {...handlers}
    >
      {/* Without pointer events, the end of a drag with a mouse is no click on the row. */}
      <Animated.View style={[styles.front, offset, open && styles.inert]}>{children}</Animated.View>
      <Touchable
        aria-label={label}
        testID="task-delete"
        style={styles.button}
        onPress={() => void onDelete().then(() => slideTo(0))}
        onBlur={() => slideTo(0)}
        onFocus={() => {
          setOpen(true);
          slideTo(-BUTTON_WIDTH);
        }}
      >
        {open && <Icon glyph={Trash} size={22} tone="danger" />}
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
