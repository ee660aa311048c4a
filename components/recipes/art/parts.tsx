/** Parts of the drawings, in a 160 × 120 view box. */
import type { ReactElement, ReactNode } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';

import { type FoodColors, PROP_COLORS } from './artColors';

export interface DrawingProps {
  food: FoodColors;
}

type Point = readonly [x: number, y: number];

interface Placement {
  x: number;
  y: number;
  angle?: number;
  scale?: number;
}

/** Moves the origin of `children` to `x`, `y`. */
export function Placed({
  x,
  y,
  angle = 0,
  scale = 1,
  children,
}: Placement & { children: ReactNode }): ReactElement {
  return <G transform={`translate(${x} ${y}) rotate(${angle}) scale(${scale})`}>{children}</G>;
}

export function Stroke(props: { d: string; color: string; width: number }): ReactElement {
  return (
    <Path
      d={props.d}
      stroke={props.color}
      strokeWidth={props.width}
      strokeLinecap="round"
      strokeLinejoin="round"
      fill="none"
    />
  );
}

/** One path of zero-length strokes, whose round caps are the dots. */
export function Dots(props: { points: Point[]; color: string; size: number }): ReactElement {
  const d = props.points.map(([x, y]) => `M${x} ${y}h0.01`).join('');
  return <Stroke d={d} color={props.color} width={props.size} />;
}

export function Cubes({ points, color }: { points: Point[]; color: string }): ReactElement {
  return (
    <>
      {points.map(([x, y]) => (
        <Placed key={`${x} ${y}`} x={x} y={y} angle={x * 13 + y * 7}>
          <Rect x={-5.5} y={-5.5} width={11} height={11} rx={3} fill={color} />
        </Placed>
      ))}
    </>
  );
}

export function Leaf({
  color = PROP_COLORS.leaf,
  ...placement
}: Placement & { color?: string }): ReactElement {
  return (
    <Placed {...placement}>
      <Path d="M0 0C-7-4-6-13 0-17C6-13 7-4 0 0Z" fill={color} />
      <Path d="M0-2V-12" stroke={PROP_COLORS.china} strokeOpacity={0.4} strokeWidth={0.8} />
    </Placed>
  );
}

export function Slice({ food, ...placement }: Placement & DrawingProps): ReactElement {
  return (
    <Placed {...placement}>
      <Circle r={10} fill={food.deep} />
      <Circle r={8} fill={food.pale} />
      <Stroke d="M0-5.5V5.5M-4.8-2.8L4.8 2.8M-4.8 2.8L4.8-2.8" color={food.main} width={1.6} />
    </Placed>
  );
}

export function Shadow({ radius }: { radius: number }): ReactElement {
  return <Ellipse cx={80} cy={105} rx={radius} ry={4.5} fill={PROP_COLORS.shadow} />;
}

export function Steam(): ReactElement {
  return (
    <G opacity={0.85}>
      <Stroke
        d="M64 37c-6-6 5-9 0-16M80 34c-7-7 6-12 0-20M96 37c-6-6 5-9 0-16"
        color={PROP_COLORS.china}
        width={3}
      />
    </G>
  );
}

/** Seen from the side. `children` are drawn inside it. */
export function Bowl({ band, children }: { band: string; children: ReactNode }): ReactElement {
  return (
    <>
      <Shadow radius={36} />
      <Rect x={63} y={96} width={34} height={9} rx={3} fill={PROP_COLORS.chinaShade} />
      <Ellipse cx={80} cy={58} rx={46} ry={14} fill={PROP_COLORS.china} />
      <Ellipse cx={80} cy={58} rx={42} ry={11} fill={PROP_COLORS.chinaShade} />
      {children}
      <Path
        d="M34 58h4a42 11 0 0 0 84 0h4c0 26-20 42-46 42s-46-16-46-42z"
        fill={PROP_COLORS.china}
      />
      <Stroke d="M46 76c18 9 50 9 68 0" color={band} width={3} />
    </>
  );
}

/** Seen from above. */
export function Plate(): ReactElement {
  return (
    <>
      <Circle cx={82} cy={64} r={46} fill={PROP_COLORS.shadow} />
      <Circle cx={80} cy={60} r={46} fill={PROP_COLORS.china} />
      <Circle cx={80} cy={60} r={39} fill="none" stroke={PROP_COLORS.chinaShade} />
    </>
  );
}
