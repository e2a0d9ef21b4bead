import { isCovered } from '@focus/core/focus/timer';
import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useStore } from '../../state/store';

/** False in a screen that is behind another, or under a session. What is outside the navigator is always in view. */
export function useOnScreen(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [
        navigation?.addListener('focus', onChange),
        navigation?.addListener('blur', onChange),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  const focused = useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
  const covered = useStore((state) => navigation !== undefined && isCovered(state));
  return focused && !covered;
}
