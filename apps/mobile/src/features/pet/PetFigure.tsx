import type { Species } from '@focus/core/pet/species';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import type { Animation } from '../../platform/keyframes';
import { Motion } from '../../platform/Motion';

export const DRAWN_SPECIES: readonly Species[] = ['cat'];

const BREATHE: Animation = {
  duration: 3200,
  loop: true,
  frames: [{}, { scaleY: 1.025, y: -1 }, {}],
};
const [FUR, SHADE, CREAM, PINK, INK] = ['#f7b267', '#e8924a', '#fff3df', '#f79a94', '#47302a'];

/** Decoration: the screen around it names the pet. */
export function PetFigure({ size }: { size: number }): ReactNode {
  const side = (
    <>
      <Path d="M40 66Q30 30 44 20Q68 24 84 44Z" fill={FUR} />
      <Path d="M47 56Q42 38 49 31Q62 35 71 46Z" fill={PINK} />
      <Ellipse cx={84} cy={178} rx={14} ry={9} fill={CREAM} />
    </>
  );
  const face = (
    <>
      <Ellipse cx={72} cy={92} rx={8} ry={10} fill={INK} />
      <Ellipse cx={54} cy={108} rx={10} ry={6} fill={PINK} opacity={0.75} />
      <Path
        d="M31 88l13 2M31 99l12-1M86 41l2 11"
        stroke={SHADE}
        strokeWidth={5}
        strokeLinecap="round"
      />
      <Path
        d="M100 106q-2 9-11 5"
        stroke={INK}
        strokeWidth={2.5}
        strokeLinecap="round"
        fill="none"
      />
    </>
  );
  const mirror = 'matrix(-1 0 0 1 200 0)';
  return (
    <View aria-hidden>
      <Motion animation={BREATHE}>
        <Svg width={size} height={size} viewBox="0 0 200 200">
          <Ellipse cx={100} cy={185} rx={54} ry={8} fill="#000" opacity={0.1} />
          <Path
            d="M130 170q40 2 34-36"
            stroke={SHADE}
            strokeWidth={15}
            strokeLinecap="round"
            fill="none"
          />
          <Path d="M72 120h56q22 40 8 58-36 12-72 0-14-18 8-58Z" fill={FUR} />
          <Ellipse cx={100} cy={160} rx={21} ry={20} fill={CREAM} />
          <Ellipse cx={100} cy={131} rx={35} ry={13} fill={SHADE} />
          {side}
          <G transform={mirror}>{side}</G>
          <Path
            d="M100 36c44 0 72 26 72 58 0 28-30 42-72 42s-72-14-72-42c0-32 28-58 72-58Z"
            fill={FUR}
          />
          <Ellipse cx={100} cy={113} rx={27} ry={18} fill={CREAM} />
          {face}
          <G transform={mirror}>{face}</G>
          <Path d="M100 39v16" stroke={SHADE} strokeWidth={5} strokeLinecap="round" />
          <Path
            d="M95 101h10l-5 6Z"
            fill={PINK}
            stroke={PINK}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Circle cx={75} cy={88} r={3.2} fill="#fff" />
          <Circle cx={131} cy={88} r={3.2} fill="#fff" />
        </Svg>
      </Motion>
    </View>
  );
}
