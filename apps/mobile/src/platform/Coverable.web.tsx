import { type ReactNode, useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CoverableProps } from './Coverable';

// Not a field: giving it the focus back would open a phone's keyboard.
const KEYBOARD_FOCUS = ':focus-visible:not(input, textarea)';

/** A tap on text leaves an unseen caret. Once it is covered, Chrome searches the page for its place in every frame. */
function dropSelectionIn(view: HTMLElement | null): void {
  const selection = getSelection()!;
  if (view?.contains(selection.anchorNode)) selection.removeAllRanges();
}

/** A browser drops the focus of a view that gets covered. This gives it back when the view returns. */
export function Coverable({ covered, style, ...rest }: CoverableProps): ReactNode {
  const view = useRef<HTMLElement>(null);
  const kept = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (covered) kept.current = view.current!.querySelector(KEYBOARD_FOCUS);
    else if (document.activeElement === document.body) kept.current?.focus({ preventScroll: true });
  }, [covered]);
  useEffect(() => {
    if (!covered) return;
    // Reading the selection lays the page out, which a frame does anyway.
    const frame = requestAnimationFrame(() => dropSelectionIn(view.current));
    return () => cancelAnimationFrame(frame);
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

// Unlike `display: none`, both keep the sizes and the scroll position. The first spares the browser
// restyling everything inside, and walking through it in each frame. Safari has it from version 18.
const styles = StyleSheet.create({
  concealed: (CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden', zIndex: -1 }
    : { visibility: 'hidden' }) as object,
});
