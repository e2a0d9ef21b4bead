import { defaultRangeExtractor, useVirtualizer } from '@tanstack/react-virtual';
import {
  memo,
  type ReactNode,
  startTransition,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AHEAD_AFTER_MS, type ListProps } from './list-props';

const ROWS_AHEAD = 4;
/** What a screen's title and tab bar usually take from the window, and a header from the list. */
const [CHROME_HEIGHT, HEADER_HEIGHT] = [130, 130];

/** The list renders again at every measurement and scroll, and a row need not. */
const Row = memo(({ item, renderItem }: { item: unknown } & Pick<ListProps<never>, 'renderItem'>) =>
  renderItem({ item: item as never }),
);

/**
 * The rows stay in the document's flow, so the first draw needs one layout where FlashList needs
 * several, and the Tab key and screen readers meet them in order. Row 0 is the header.
 */
export function List<Item>({
  items,
  keyOf,
  kindOf: _neverReused,
  renderItem,
  rowHeight,
  header,
  empty,
  ...rest
}: ListProps<Item>): ReactNode {
  const scroller = useRef<HTMLElement>(null);
  const [overscan, setOverscan] = useState(0);
  useEffect(() => {
    const drawAhead = (): void => startTransition(() => setOverscan(ROWS_AHEAD));
    const timer = setTimeout(drawAhead, AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  const virtualizer = useVirtualizer({
    count: items.length + 1,
    getScrollElement: () => scroller.current,
    getItemKey: useCallback((row: number) => (row ? keyOf(items[row - 1]!) : 0), [items, keyOf]),
    estimateSize: (row) => (row ? rowHeight : header ? HEADER_HEIGHT : 0),
    initialRect: { width: 0, height: useWindowDimensions().height - CHROME_HEIGHT },
    // A ScrollView replaces its element's `scrollTo` with one that takes React Native's arguments.
    scrollToFn: (top, { adjustments = 0 }) =>
      void (scroller.current!.scrollTop = top + adjustments),
    overscan,
    rangeExtractor: (range) => [...new Set([0, ...defaultRangeExtractor(range)])],
  });
  const rows = virtualizer.getVirtualItems();

  return (
    <ScrollView ref={scroller as never} scrollEventThrottle={100} style={styles.scroller} {...rest}>
      {rows.map(({ key, index, start }, i) => (
        <div
          key={key}
          ref={virtualizer.measureElement}
          data-index={index}
          style={{
            display: 'flex',
            flexDirection: 'column',
            marginTop: start - (rows[i - 1]?.end ?? 0),
          }}
        >
          {index ? <Row item={items[index - 1]} renderItem={renderItem} /> : header}
        </div>
      ))}
      <div style={{ height: virtualizer.getTotalSize() - (rows.at(-1)?.end ?? 0) }} />
      {items.length === 0 && empty}
    </ScrollView>
  );
}

// The virtualizer keeps the view steady when a row above it gets its real height, and the browser would do so a second time.
const styles = StyleSheet.create({ scroller: { overflowAnchor: 'none' } as object });
