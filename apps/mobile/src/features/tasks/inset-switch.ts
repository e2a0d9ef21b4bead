import { TARGET } from '../../ui/tokens';

/** For a `SwitchRow` inside a card that brings its own padding. */
export const INSET_SWITCH = { paddingHorizontal: 0, paddingVertical: 0, minHeight: TARGET };
