import { type ComponentRef, type RefObject, useRef } from 'react';
import type { View } from 'react-native';

export type FocusKeeper = RefObject<ComponentRef<typeof View> | null>;

/** For a view that others cover at times. A phone's navigator looks after the focus itself. */
export const useKeptFocus = (_shown: boolean): FocusKeeper => useRef(null);
