import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { Text } from './Text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

export interface BoxProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the free space along its parent. */
  grow?: boolean;
  center?: boolean;
}

export function Column({ gap, grow, center, style, ...rest }: BoxProps): ReactNode {
  return (
    <View
      style={[gap && gaps[gap], grow && box.grow, center && box.centerColumn, style]}
      {...rest}
    />
  );
}

export function Row({
  gap = 'sm',
  grow,
  center,
  wrap,
  spread,
  style,
  ...rest
}: BoxProps & { wrap?: boolean; spread?: boolean }): ReactNode {
  return (
    <View
      style={[
        box.row,
        gaps[gap],
        grow && box.grow,
        center && box.centerRow,
        wrap && box.wrap,
        spread && box.spread,
        style,
      ]}
      {...rest}
    />
  );
}

/** `flush` leaves out the padding, for rows that bring their own. */
export function Card({
  flush,
  gap = flush ? undefined : 'md',
  style,
  ...rest
}: BoxProps & { flush?: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Column
      gap={gap}
      style={[styles.card, flush ? styles.flush : styles.padded, style]}
      {...rest}
    />
  );
}

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Column gap="sm">
      <Row spread wrap style={box.sectionHead}>
        <Text variant="heading" level={2}>
          {title}
        </Text>
        {aside}
      </Row>
      {children}
    </Column>
  );
}

const gaps = StyleSheet.create({
  xs: { gap: space.xs },
  sm: { gap: space.sm },
  md: { gap: space.md },
  lg: { gap: space.lg },
  xl: { gap: space.xl },
  xxl: { gap: space.xxl },
});

const box = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  centerColumn: { alignItems: 'center' },
  centerRow: { justifyContent: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  sectionHead: { paddingHorizontal: space.xs, paddingTop: space.sm },
});

const useStyles = makeStyles(({ colors, dark }) => ({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.lg,
    boxShadow: dark ? undefined : '0 2px 12px rgba(92, 66, 28, 0.06)',
  },
  padded: { padding: space.lg },
  flush: { paddingVertical: space.xs, overflow: 'hidden' },
}));
