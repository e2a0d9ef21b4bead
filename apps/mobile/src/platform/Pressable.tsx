import type { ReactNode } from 'react';
import { Pressable as NativePressable, StyleSheet, type ViewProps } from 'react-native';

export interface PressableProps extends ViewProps {
  onPress(): void;
  disabled?: boolean;
}

/** Fades and shrinks a little while it is held. */
export function Pressable({ onPress, style, ...rest }: PressableProps): ReactNode {
  return (
    <NativePressable
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.72, transform: [{ scale: 0.98 }] } });
