import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useEffect, useState } from 'react';
import { AHEAD_AFTER_MS, type ListProps } from './list-props';

const AHEAD = 250;
const IN_ONE_PASS = { initialDrawBatchSize: 8 };
// The view stays put when a row moves elsewhere in the list, and does not follow it.
const STAY_PUT = { disabled: true };

/** Scrolls through any number of rows, and draws only those near the view. */
export function List<Item>({
  items,
  keyOf,
  kindOf,
  rowHeight: _measuredInstead,
  header,
  empty,
  ...rest
}: ListProps<Item>): ReactNode {
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setDrawDistance(AHEAD), AHEAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={kindOf}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      drawDistance={drawDistance}
      overrideProps={IN_ONE_PASS}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      {...rest}
    />
  );
}
