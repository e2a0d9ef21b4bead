import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Pressable, type PressableProps } from '../platform/Pressable';
import { TARGET } from './tokens';

export type TouchableProps = PressableProps;

/** The base of everything that can be tapped: thumb-sized, with a pressed look, and usable by keyboard. */
export function Touchable({ role = 'button', style, ...rest }: TouchableProps): ReactNode {
  return (
    <Pressable
      role={role}
      style={[styles.target, style, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  disabled: { opacity: 0.45 },
});
