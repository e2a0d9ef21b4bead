import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useText } from '../../i18n/text';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { space } from '../tokens';
import { type GridData, widestLabel } from './chart-data';
import { shadesOf } from './heat-cells';
import { Label, Ticks, useLabelSize } from './labels';
import { Readout } from './Readout';
import { chartText } from './text';

export function HeatGrid({ grid, testID }: { grid: GridData; testID: string }): ReactNode {
  const t = useText(chartText);
  const { colors } = useTheme();
  const { rows, ticks } = grid;
  const size = useLabelSize();
  const [outerWidth, setOuterWidth] = useState(0);
  const left =
    Math.ceil(
      widestLabel(
        rows.map(({ label }) => label),
        size,
      ),
    ) + space.sm;
  const width = Math.max(0, outerWidth - left);
  const cell = width / ticks.length;
  const row = Math.max(size + 4, cell);
  const shades = useMemo(() => shadesOf(grid, cell, row, colors), [grid, cell, row, colors]);

  // Months differ in length, so a mark's place is found by counting the rows above it.
  const firstOf = (y: number): number =>
    rows.slice(0, y).reduce((sum, { values }) => sum + values.length, 0);
  function markAt(x: number, y: number): number {
    const at = Math.max(0, Math.min(rows.length - 1, Math.floor(y / row)));
    const column = Math.max(0, Math.floor((x - left) / cell));
    return firstOf(at) + Math.min(rows[at]!.values.length - 1, column);
  }

  function picture(chosen: number): ReactNode {
    const y = rows.findLastIndex((_row, at) => firstOf(at) <= chosen);
    return (
      <>
        <View style={{ height: rows.length * row, paddingLeft: left }}>
          {rows.map(({ label }, at) => (
            <Label key={label} x={left / 2} y={(at + 0.5) * row} width={left} align="left">
              {label}
            </Label>
          ))}
          {width > 0 && (
            <Svg width={width} height={rows.length * row}>
              {shades.map(({ path, color }, level) => (
                <Path key={level} d={path} fill={color} />
              ))}
              <Rect
                x={(chosen - firstOf(y)) * cell + 0.75}
                y={y * row + 0.75}
                width={cell - 1.5}
                height={row - 1.5}
                rx={2}
                fill="none"
                stroke={colors.ink}
                strokeWidth={1.5}
              />
            </Svg>
          )}
        </View>
        <Ticks ticks={ticks} left={left} width={width} />
      </>
    );
  }

  return (
    <Column gap="sm" onLayout={({ nativeEvent }) => setOuterWidth(nativeEvent.layout.width)}>
      <Readout {...grid} markAt={markAt} testID={testID}>
        {picture}
      </Readout>
      <Row center gap="xs" aria-hidden>
        <Text variant="caption" tone="muted">
          {t.less}
        </Text>
        {shades.map(({ color }, level) => (
          <View key={level} style={[styles.key, { backgroundColor: color }]} />
        ))}
        <Text variant="caption" tone="muted">
          {t.more}
        </Text>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ key: { width: 12, height: 12, borderRadius: 3 } });
