import type { KeyboardEvent, MouseEvent, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PressableProps } from './Pressable';

/**
 * Leaves the tap to the browser, and the pressed look to index.html. React Native for Web's own
 * follows each pointer, and renders again at hover, focus, press and release.
 */
export function Pressable({ onPress, disabled, style, ...rest }: PressableProps): ReactNode {
  function onClick(event: MouseEvent): void {
    event.stopPropagation();
    onPress();
  }
  // Only this role is drawn as a `button`, which turns these keys into a click by itself.
  function onKeyDown(event: KeyboardEvent): void {
    if (rest.role === 'button' || event.target !== event.currentTarget) return;
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) onPress();
  }
  const web: object = disabled ? { disabled } : { onClick, onKeyDown, dataSet: PRESSABLE };
  return (
    <View
      aria-disabled={disabled}
      tabIndex={disabled ? -1 : 0}
      style={[styles.label, !disabled && styles.enabled, style]}
      {...web}
      {...rest}
    />
  );
}

const PRESSABLE = { pressable: '' };

const styles = StyleSheet.create({
  label: { userSelect: 'none' } as object,
  enabled: { cursor: 'pointer', touchAction: 'manipulation' } as object,
});
