import { type ReactNode, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CoverableProps } from './Coverable';

// Not a field: giving it the focus back would open a phone's keyboard.
const KEYBOARD_FOCUS = ':focus-visible:not(input, textarea)';

/** A browser drops the focus of a view that gets covered. This gives it back when the view returns. */
export function Coverable({ covered, style, ...rest }: CoverableProps): ReactNode {
  const view = useRef<HTMLElement>(null);
  const kept = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (covered) kept.current = view.current!.querySelector(KEYBOARD_FOCUS);
    else if (document.activeElement === document.body) kept.current?.focus({ preventScroll: true });
  }, [covered]);
  return (
    <View
      ref={view as never}
      aria-hidden={covered}
      style={[style, covered && styles.concealed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // Unlike `display: none`, these keep the sizes and the scroll position. The second spares each frame a walk through the view.
  concealed: { visibility: 'hidden', contentVisibility: 'hidden' } as object,
});
