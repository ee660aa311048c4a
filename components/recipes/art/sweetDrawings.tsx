import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { PROP_COLORS as PROPS } from './artColors';
import {
  Cubes,
  Dots,
  type DrawingProps,
  Leaf,
  Placed,
  Plate,
  Shadow,
  Slice,
  Stroke,
} from './parts';

export function BowlDrawing({ food }: DrawingProps): ReactElement {
  return (
    <>
      <Plate />
      <Circle cx={80} cy={60} r={38} fill={food.pale} />
      <Path d="M80 22a38 38 0 0 0 0 76c-20-22 16-50 0-76z" fill={food.main} />
      <Dots
        points={[
          [66, 37],
          [55, 49],
          [52, 64],
          [58, 78],
        ]}
        color={PROPS.cream}
        size={12}
      />
      <Dots
        points={[
          [66, 37],
          [55, 49],
          [52, 64],
          [58, 78],
        ]}
        color={PROPS.dough}
        size={4}
      />
      <Cubes
        points={[
          [101, 52],
          [103, 68],
          [91, 62],
          [91, 79],
        ]}
        color={food.deep}
      />
      <Dots
        points={[
          [72, 52],
          [68, 60],
          [72, 67],
          [68, 74],
          [93, 37],
          [83, 89],
        ]}
        color={PROPS.china}
        size={3}
      />
      <Leaf x={92} y={52} angle={-25} />
      <Stroke d="M139 52v44" color={PROPS.crust} width={4.5} />
      <Ellipse cx={139} cy={42} rx={7} ry={11} fill={PROPS.crust} />
    </>
  );
}

export function PancakesDrawing({ food }: DrawingProps): ReactElement {
  return (
    <>
      <Shadow radius={46} />
      <Ellipse cx={80} cy={94} rx={54} ry={12} fill={PROPS.china} />
      {[84, 72, 60, 48].map((y, index) => (
        <Placed key={y} x={index % 2 === 0 ? 79 : 81} y={y}>
          <Path d="M-38 0v5a38 10 0 0 0 76 0v-5z" fill={PROPS.dough} />
          <Ellipse rx={38} ry={10} fill={PROPS.crust} />
        </Placed>
      ))}
      <Ellipse cx={81} cy={48} rx={27} ry={7} fill={food.deep} />
      <Stroke d="M65 51v13M72 53v4M96 51v22" color={food.deep} width={6.5} />
      <Slice x={74} y={39} food={food} scale={0.95} />
      <Slice x={89} y={41} food={food} scale={0.8} angle={25} />
      <Leaf x={82} y={33} angle={30} scale={0.85} />
    </>
  );
}

export function DrinkDrawing({ food }: DrawingProps): ReactElement {
  return (
    <>
      <Shadow radius={28} />
      <Slice x={55} y={35} food={food} scale={1.3} />
      <Path d="M54 32h52l-6 67q-.5 6-7 6H67q-6.5 0-7-6z" fill={PROPS.china} />
      <Stroke d="M85 60l8-44 16-4" color={PROPS.enamel} width={4.5} />
      <Path d="M58.5 42h43l-5 55q-.3 3-4 3h-25q-3.7 0-4-3z" fill={food.main} />
      <Path d="M61.3 72c12-7 24 6 37.6-2l-2.4 27q-.3 3-4 3h-25q-3.7 0-4-3z" fill={food.deep} />
      <Path d="M58.5 42h43l-.7 8c-14 6-28-4-41.4 2z" fill={food.pale} />
      <Dots
        points={[
          [74, 60],
          [88, 64],
          [82, 84],
          [72, 90],
        ]}
        color={food.pale}
        size={3}
      />
      <Dots
        points={[
          [114, 99],
          [124, 101],
          [44, 100],
        ]}
        color={food.deep}
        size={11}
      />
      <Leaf x={118} y={95} angle={20} scale={0.75} />
    </>
  );
}

export function FrozenDrawing({ food }: DrawingProps): ReactElement {
  const pops = [
    { x: 60, y: 54, angle: -14, top: food.pale, bottom: food.main },
    { x: 98, y: 55, angle: 12, top: food.main, bottom: food.deep },
  ];
  return (
    <>
      {pops.map(({ top, bottom, ...placement }) => (
        <Placed key={placement.x} {...placement}>
          <Rect x={-16} y={-34} width={38} height={64} rx={14} fill={PROPS.shadow} />
          <Stroke d="M0 24v22" color={PROPS.crust} width={8} />
          <Path d="M-19-18a19 19 0 0 1 38 0v39q0 5-5 5h-28q-5 0-5-5z" fill={top} />
          <Path d="M-19 2c12-10 24 10 38-2v21q0 5-5 5h-28q-5 0-5-5z" fill={bottom} />
          <Stroke d="M-11-9v-9q0-7 6-10" color={PROPS.china} width={3} />
          <Dots
            points={[
              [8, -18],
              [3, -9],
              [-8, 14],
              [9, 16],
            ]}
            color={PROPS.cream}
            size={3}
          />
        </Placed>
      ))}
    </>
  );
}

export function CookieDrawing({ food }: DrawingProps): ReactElement {
  const cookies = [
    { x: 66, y: 45, angle: 0 },
    { x: 99, y: 56, angle: 70 },
    { x: 73, y: 77, angle: 130 },
  ];
  return (
    <>
      <Plate />
      {cookies.map((placement) => (
        <Placed key={placement.x} {...placement}>
          <Circle r={18} fill={PROPS.crust} />
          <Circle r={15.5} fill={PROPS.dough} />
          <Stroke d="M-11-3L5-10M-11 5L11-5M-5 11L11 3" color={PROPS.cream} width={2.4} />
          <Dots
            points={[
              [-5, -9],
              [2, -4],
              [-4, 6],
              [8, 8],
            ]}
            color={food.deep}
            size={3}
          />
        </Placed>
      ))}
      <Leaf x={116} y={92} angle={60} />
      <Slice x={112} y={92} food={food} scale={1.25} />
    </>
  );
}

const APPLE_PATH =
  'M0-22C12-32 30-24 30-2C30 18 16 32 6 29Q0 27-6 29C-16 32-30 18-30-2C-30-24-12-32 0-22Z';

export function FruitDrawing({ food }: DrawingProps): ReactElement {
  return (
    <>
      <Shadow radius={48} />
      <Placed x={64} y={68} scale={1.15}>
        <Stroke d="M0-20q-1-10 4-16" color={PROPS.syrup} width={3} />
        <Leaf x={3} y={-30} angle={65} scale={1.2} />
        <Path d={APPLE_PATH} fill={food.main} />
        <Stroke d="M-22-3q0-11 8-15" color={food.pale} width={3.5} />
      </Placed>
      <Placed x={104} y={80} scale={0.82} angle={16}>
        <Path d={APPLE_PATH} fill={PROPS.cream} stroke={food.deep} strokeWidth={3.5} />
        <Ellipse cy={3} rx={11} ry={13} fill={food.pale} opacity={0.6} />
        <Stroke d="M-3.5 0l-1 5M3.5 0l1 5" color={PROPS.syrup} width={4} />
      </Placed>
    </>
  );
}
