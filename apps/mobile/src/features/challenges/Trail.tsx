import type { RunProgress, Step } from '@focus/core/challenges/progress';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { FONT_FAMILY } from '../../platform/shell';
import type { Palette } from '../../ui/palette';
import { useTheme } from '../../ui/theme';

const PER_ROW = 7;
const [WIDTH, MARGIN, ROW, RADIUS] = [336, 33, 50, 16];
const PITCH = (WIDTH - 2 * MARGIN) / (PER_ROW - 1);

const MARKS = {
  done: 'M-6 0.500l4 4l8-8.500',
  skipped: 'M-6 0h12m-5-5l5 5l-5 5',
  missed: 'M-4.500-4.500l9 9m0-9l-9 9',
};
const CROWN = 'M-9-5l5 4l4-7l4 7l5-4l-2 12h-14z';

/** The trail winds: every other row runs from right to left. */
function placeOf(index: number): { x: number; y: number } {
  const row = Math.floor(index / PER_ROW);
  const column = row % 2 === 0 ? index % PER_ROW : PER_ROW - 1 - (index % PER_ROW);
  return { x: MARGIN + column * PITCH, y: ROW / 2 + row * ROW };
}

/** The line through the first `count` days. */
const lineThrough = (count: number): string =>
  Array.from({ length: count }, (_, index) => {
    const { x, y } = placeOf(index);
    if (index === 0) return `M${x} ${y}`;
    if (index % PER_ROW > 0) return `L${x} ${y}`;
    return `A${ROW / 2} ${ROW / 2} 0 0 ${x > WIDTH / 2 ? 1 : 0} ${x} ${y}`;
  }).join('');

function looksOf(colors: Palette): Record<Step, { fill: string; ink: string; edge?: string }> {
  return {
    done: { fill: colors.accent, ink: colors.onAccent },
    skipped: { fill: colors.accentSoft, ink: colors.accent },
    today: { fill: colors.card, ink: colors.accent, edge: colors.accent },
    missed: { fill: colors.goldSoft, ink: colors.gold },
    ahead: { fill: colors.sunken, ink: colors.muted },
  };
}

function Stone({ index, step, last }: { index: number; step: Step; last: boolean }): ReactNode {
  const { colors } = useTheme();
  const { x, y } = placeOf(index);
  const { fill, ink, edge } = looksOf(colors)[step];
  const prize = last && (step === 'ahead' || step === 'today');
  const mark = step === 'today' || step === 'ahead' ? null : MARKS[step];
  return (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={RADIUS} fill={prize ? colors.goldSoft : fill} stroke={edge} strokeWidth={3} />
      {prize && (
        <Path
          d={CROWN}
          fill={colors.goldFill}
          stroke={colors.gold}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      {mark && (
        <Path
          d={mark}
          fill="none"
          stroke={ink}
          strokeWidth={2.8}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
      {!prize && !mark && (
        <SvgText
          y={4.5}
          fill={ink}
          fontFamily={FONT_FAMILY}
          fontSize={13}
          fontWeight="800"
          textAnchor="middle"
        >
          {index + 1}
        </SvgText>
      )}
    </G>
  );
}

/** A stone for each day. `label` says the same in words. */
export function Trail({ progress, label }: { progress: RunProgress; label: string }): ReactNode {
  const { colors } = useTheme();
  const { steps, progressDays } = progress;
  const height = Math.ceil(steps.length / PER_ROW) * ROW;
  const line = { fill: 'none', strokeWidth: 5 };
  // One missed day ends a run. Marking the days after it too would only scold.
  const ended = steps[progressDays]?.step === 'missed';
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ width: '100%', maxWidth: 420, alignSelf: 'center', aspectRatio: WIDTH / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${height}`}>
        <Path {...line} d={lineThrough(steps.length)} stroke={colors.sunken} />
        {progressDays > 1 && (
          <Path {...line} d={lineThrough(progressDays)} stroke={colors.accent} />
        )}
        {steps.map(({ day, step }, index) => (
          <Stone
            key={day}
            index={index}
            step={ended && index > progressDays ? 'ahead' : step}
            last={index === steps.length - 1}
          />
        ))}
      </Svg>
    </View>
  );
}
