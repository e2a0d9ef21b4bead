import { type ReactNode, type RefObject, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/** Unlike `insertBefore`, this keeps focus, a press and animations. Safari lacks it. */
type Holder = Element & { moveBefore?(cell: Element, next: Element | null): void };

/** Scrolling reuses a cell every few frames, so sorting waits for a pause. */
const PAUSE_MS = 80;

const places = new WeakMap<Element, number>();
const waits = new WeakMap<Element, ReturnType<typeof setTimeout>>();

function sortCells(holder: Holder): void {
  const sorted = [...holder.children].sort((a, b) => places.get(a)! - places.get(b)!);
  sorted.forEach((cell, i) => {
    if (holder.children[i] !== cell) holder.moveBefore?.(cell, holder.children[i]!);
  });
}

/**
 * FlashList leaves its cells in the order in which it made them, and only draws them elsewhere.
 * The Tab key and screen readers follow the document, so this keeps that in the list's order.
 */
export function ListCell({
  index,
  onLayout,
  ...props
}: ViewProps & { index: number; ref: RefObject<never> }): ReactNode {
  const { ref } = props;
  useLayoutEffect(() => {
    const cell: Element = ref.current;
    const holder = cell.parentElement!;
    places.set(cell, index);
    clearTimeout(waits.get(holder));
    waits.set(
      holder,
      setTimeout(() => holder.isConnected && sortCells(holder), PAUSE_MS),
    );
  }, [index, ref]);

  // A size is reported a moment after it was measured, and FlashList throws if that row has gone.
  const report = useRef(onLayout);
  useLayoutEffect(() => {
    report.current = onLayout;
    return () => (report.current = undefined);
  }, [onLayout]);
  return <View {...props} onLayout={(event) => report.current?.(event)} />;
}
