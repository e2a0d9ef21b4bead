import { useLayoutEffect, useRef } from 'react';
import type { FocusKeeper } from './keyboard-focus';

// Not a field: giving it the focus back would open a phone's keyboard.
const KEYBOARD_FOCUS = ':focus-visible:not(input, textarea)';

/** A browser drops the focus of a view that gets covered. This gives it back when the view returns. */
export function useKeptFocus(shown: boolean): FocusKeeper {
  const view: FocusKeeper = useRef(null);
  const kept = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (!shown) {
      kept.current = (view.current as unknown as HTMLElement).querySelector(KEYBOARD_FOCUS);
    } else if (document.activeElement === document.body) {
      kept.current?.focus({ preventScroll: true });
    }
  }, [shown]);
  return view;
}
