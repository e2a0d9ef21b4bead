import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';

/** The name's first character on a disc. It is decoration: the name stands beside it. */
export function Avatar({ name, size }: { name: string; size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      aria-hidden
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors.accentSoft,
      }}
    >
      <Text
        variant="heading"
        tone="accent"
        style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
      >
        {Array.from(name.toUpperCase())[0]}
      </Text>
    </View>
  );
}
