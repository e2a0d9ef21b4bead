import { type ComponentRef, type ReactNode, useRef } from 'react';
import { Platform, ScrollView, type ScrollViewProps, TextInput } from 'react-native';
import { space } from './tokens';

/** Keeps the focused field in view when the keyboard shortens it, as Android and browsers do by themselves. */
export function FormScroll(props: ScrollViewProps): ReactNode {
  const scroll = useRef<ComponentRef<typeof ScrollView>>(null);

  function revealField(): void {
    const field = TextInput.State.currentlyFocusedInput();
    const view = field && scroll.current?.getNativeScrollRef();
    if (!field || !view?.contains(field)) return;
    const hidden =
      field.getBoundingClientRect().bottom + space.xxl - view.getBoundingClientRect().bottom;
    if (hidden > 0) scroll.current?.scrollTo({ y: view.scrollTop + hidden });
  }

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      onLayout={Platform.OS === 'ios' ? revealField : undefined}
      {...props}
    />
  );
}
