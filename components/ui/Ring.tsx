import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps, useDerivedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import type { Tone } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const FILL_DURATION_MS = 450;
const FAINT_OPACITY = 0.35;

interface RingProps {
  /** The filled share, from 0; values above 1 draw a full ring. */
  fraction: number;
  tone: Tone;
  /** A lighter arc behind the first, up to a total that includes what is only planned. */
  faintArc?: { fraction: number; tone: Tone };
  /** False draws the arc at once, which costs less in a list of rings. */
  isAnimated?: boolean;
  size?: number;
  strokeWidth?: number;
  children?: ReactNode;
}

function AnimatedArc({
  strokeDashoffset,
  ...circleProps
}: CircleProps & { strokeDashoffset: number }): ReactElement {
  const offset = useDerivedValue(() =>
    withTiming(strokeDashoffset, { duration: FILL_DURATION_MS }),
  );
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: offset.get() }));
  return <AnimatedCircle {...circleProps} animatedProps={animatedProps} />;
}

/** Has no accessible name: adjacent text must state the same values. */
export function Ring({
  fraction,
  tone,
  faintArc,
  isAnimated = true,
  size = 160,
  strokeWidth = Math.max(6, size / 10),
  children,
}: RingProps): ReactElement {
  const { colors } = useTheme();
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = { cx: center, cy: center, r: radius, strokeWidth, fill: 'none' };
  const Arc = isAnimated ? AnimatedArc : Circle;

  return (
    <View style={[styles.ring, { width: size, height: size, padding: strokeWidth }]}>
      <View aria-hidden style={styles.arcs}>
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.track} />
          {faintArc && faintArc.fraction > fraction && (
            <Circle
              {...circleProps}
              stroke={colors[faintArc.tone].fill}
              strokeOpacity={FAINT_OPACITY}
              strokeDasharray={[circumference * faintArc.fraction, circumference]}
              strokeLinecap="round"
            />
          )}
          {fraction > 0 && (
            <Arc
              {...circleProps}
              strokeDashoffset={circumference * (1 - Math.min(fraction, 1))}
              stroke={colors[tone].fill}
              strokeDasharray={[circumference, circumference]}
              strokeLinecap="round"
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG stroke starts at three o'clock.
  arcs: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
