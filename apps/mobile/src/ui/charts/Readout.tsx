import Table from 'lucide-react-native/icons/list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../i18n/text';
import { IconButton } from '../Button';
import { Column, Row } from '../layout';
import { Text } from '../Text';
import { useTheme } from '../theme';
import { space } from '../tokens';
import type { ChartData, Reading } from './chart-data';
import { chartText } from './text';

interface Props extends Pick<ChartData, 'title' | 'readings' | 'start'> {
  /** Which mark lies at this point of the picture. */
  markAt(x: number, y: number): number;
  /** Draws the picture. */
  children(chosen: number): ReactNode;
  /** The picture could not be drawn, so the table stands in for it. */
  undrawn?: boolean;
  testID: string;
}

const STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  increment: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  decrement: -1,
  End: Infinity,
  Home: -Infinity,
};
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

function Figures({
  readings,
  testID,
}: {
  readings: readonly Reading[];
  testID: string;
}): ReactNode {
  const borderColor = useTheme().colors.line;
  return (
    <Column role="list" testID={testID}>
      {readings
        .filter(({ empty }) => !empty)
        .map(({ name, value }) => (
          <Row
            key={name}
            role="listitem"
            accessible
            spread
            wrap
            style={[styles.figure, { borderColor }]}
          >
            <Text variant="caption" tone="muted">
              {name}
            </Text>
            <Text variant="caption">{value}</Text>
          </Row>
        ))}
    </Column>
  );
}

/**
 * Puts a picture's marks into words. The picture is one control, since a month's bars are too thin
 * to be buttons: a tap chooses a mark, and arrow keys or a screen reader's swipes step through them.
 */
export function Readout(props: Props): ReactNode {
  const { title, readings, start, markAt, children, undrawn, testID } = props;
  const t = useText(chartText);
  const [picked, setPicked] = useState<{ among: typeof readings; index: number }>();
  const [tabled, setTabled] = useState(false);
  const figures = <Figures readings={readings} testID={`${testID}-figures`} />;
  if (undrawn) {
    return (
      <Column gap="sm">
        <Text variant="caption" tone="muted">
          {t.undrawn}
        </Text>
        {figures}
      </Column>
    );
  }

  const last = readings.length - 1;
  const chosen = picked?.among === readings ? picked.index : start;
  const { name, value } = readings[chosen]!;
  const choose = (index: number): void =>
    setPicked({ among: readings, index: Math.max(0, Math.min(last, index)) });
  const onKeyDown = (event: { nativeEvent: { key: string }; preventDefault(): void }): void => {
    const step = STEPS[event.nativeEvent.key];
    if (!step) return;
    event.preventDefault();
    choose(chosen + step);
  };

  return (
    <Column gap="sm">
      <Row>
        <Column grow aria-hidden testID={`${testID}-reading`}>
          <Text variant="caption" tone="muted">
            {name}
          </Text>
          <Text variant="label">{value}</Text>
        </Column>
        <IconButton
          glyph={Table}
          kind={tabled ? 'soft' : 'plain'}
          label={t.table(title)}
          aria-expanded={tabled}
          onPress={() => setTabled(!tabled)}
          testID={`${testID}-table`}
        />
      </Row>
      <View
        accessible
        role="slider"
        tabIndex={0}
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={last}
        aria-valuenow={chosen}
        aria-valuetext={`${name}, ${value}`}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          choose(chosen + (STEPS[nativeEvent.actionName] ?? 0))
        }
        onStartShouldSetResponder={() => true}
        onResponderRelease={({ nativeEvent }) =>
          choose(markAt(nativeEvent.locationX, nativeEvent.locationY))
        }
        {...{ onKeyDown }}
        testID={testID}
      >
        <View aria-hidden style={styles.picture}>
          {children(chosen)}
        </View>
      </View>
      {tabled && figures}
    </Column>
  );
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  figure: { rowGap: 0, paddingVertical: space.sm, borderTopWidth: 1 },
});
