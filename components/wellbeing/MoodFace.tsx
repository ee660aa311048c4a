import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';

import { MOOD_COLORS } from '@/constants/theme';
import { getNearestRating, type Rating } from '@/domain/wellbeing/ratings';

/** Path data in a 100 × 100 view box. */
interface Expression {
  /** The y coordinate of open eyes, or null if `lines` draws them closed. */
  eyeY: number | null;
  lines: string;
  openMouth?: { outline: string; tongue: string };
  tear?: string;
  cheekOpacity: number;
}

const EXPRESSIONS: Record<Rating, Expression> = {
  1: {
    eyeY: null,
    lines: 'M26 47q8 8 16 0M58 47q8 8 16 0M27 37q7 0 12-5M73 37q-7 0-12-5M37 74q13-14 26 0',
    tear: 'M74 56c3 4 5 7 5 9.5a5 5 0 0 1-10 0c0-2.5 2-5.5 5-9.5z',
    cheekOpacity: 0,
  },
  2: { eyeY: 48, lines: 'M28 36q6 0 11-3M72 36q-6 0-11-3M39 71q11-8 22 0', cheekOpacity: 0 },
  3: { eyeY: 46, lines: 'M39 66h22', cheekOpacity: 0.25 },
  4: { eyeY: 44, lines: 'M36 61q14 14 28 0', cheekOpacity: 0.45 },
  5: {
    eyeY: null,
    lines: 'M26 45q8-11 16 0M58 45q8-11 16 0',
    openMouth: {
      outline: 'M34 56h32q2 0 2 2a18 19 0 0 1-36 0q0-2 2-2z',
      tongue: 'M40 72q10-10 20 0q-10 7-20 0z',
    },
    cheekOpacity: 0.6,
  },
};

const EYE_X_POSITIONS = [35, 65];
const CHEEK_X_POSITIONS = [21, 79];

/** Decorative: the score's word accompanies it. */
export function MoodFace({ score, size }: { score: number; size: number }): ReactElement {
  const rating = getNearestRating(score);
  const { eyeY, lines, openMouth, tear, cheekOpacity } = EXPRESSIONS[rating];
  const { faces, features, cheeks, highlight } = MOOD_COLORS;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={50} fill={faces[rating]} />
        <Path
          d="M13 33a41 41 0 0 1 21-21"
          fill="none"
          stroke={highlight}
          strokeOpacity={0.55}
          strokeWidth={4}
          strokeLinecap="round"
        />
        {CHEEK_X_POSITIONS.map((x) => (
          <Ellipse key={x} cx={x} cy={58} rx={8} ry={5.5} fill={cheeks} opacity={cheekOpacity} />
        ))}
        {eyeY !== null &&
          EYE_X_POSITIONS.map((x) => (
            <G key={x}>
              <Ellipse cx={x} cy={eyeY} rx={4.6} ry={5.8} fill={features} />
              <Circle cx={x + 1.4} cy={eyeY - 2} r={1.5} fill={highlight} />
            </G>
          ))}
        <Path d={lines} fill="none" stroke={features} strokeWidth={4} strokeLinecap="round" />
        {openMouth && <Path d={openMouth.outline} fill={features} />}
        {openMouth && <Path d={openMouth.tongue} fill={cheeks} />}
        {tear && <Path d={tear} fill={highlight} opacity={0.85} />}
      </Svg>
    </View>
  );
}
