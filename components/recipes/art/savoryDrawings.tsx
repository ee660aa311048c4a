import type { ReactElement } from 'react';
import { Circle, Ellipse, Path, Rect } from 'react-native-svg';

import { FOOD_COLORS, PROP_COLORS as PROPS } from './artColors';
import {
  Bowl,
  Cubes,
  Dots,
  type DrawingProps,
  Leaf,
  Placed,
  Shadow,
  Slice,
  Steam,
  Stroke,
} from './parts';

export function SoupDrawing({ food }: DrawingProps): ReactElement {
  return (
    <>
      <Steam />
      <Bowl band={food.main}>
        <Ellipse cx={80} cy={60} rx={40} ry={10} fill={food.main} />
        <Stroke
          d="M56 60c6-7 44-7 46-1c1 6-30 7-32 2c-1-3 12-4 18-2"
          color={PROPS.cream}
          width={2}
        />
        <Leaf x={82} y={59} angle={50} scale={0.8} />
        <Leaf x={82} y={59} angle={-25} scale={0.65} color={PROPS.leafLight} />
      </Bowl>
    </>
  );
}

export function NoodlesDrawing({ food }: DrawingProps): ReactElement {
  return (
    <Bowl band={food.deep}>
      <Ellipse cx={80} cy={59} rx={41} ry={11} fill={food.main} />
      <Path d="M47 68a20 22 0 0 1 40 0zM72 68a19 19 0 0 1 38 0z" fill={PROPS.crust} />
      <Stroke
        d="M48 67a19 20 0 0 1 38 0M54 68a13 14 0 0 1 26 0M60 69a7 8 0 0 1 14 0M86 52a17 17 0 0 1 24 15M89 58a11 11 0 0 1 15 10M91 64a5 5 0 0 1 7 5"
        color={PROPS.cream}
        width={3.6}
      />
      <Stroke d="M56 30L134 20" color={PROPS.syrup} width={3} />
      <Stroke
        d="M74 22c-3 12 2 18-1 28M80 21c-3 12 3 22 0 34M86 20c-3 12 3 22 0 34"
        color={PROPS.dough}
        width={4}
      />
      <Stroke d="M56 24L132 10" color={PROPS.syrup} width={3} />
      <Slice x={109} y={54} food={food} scale={0.85} />
      <Leaf x={50} y={59} angle={-35} />
    </Bowl>
  );
}

export function SaladDrawing({ food }: DrawingProps): ReactElement {
  return (
    <Bowl band={PROPS.leafLight}>
      <Ellipse cx={80} cy={59} rx={40} ry={11} fill={PROPS.leaf} />
      <Leaf x={62} y={66} angle={-48} scale={2.2} />
      <Leaf x={98} y={66} angle={48} scale={2.2} color={PROPS.leafLight} />
      <Leaf x={74} y={62} angle={-18} scale={2.6} color={PROPS.leafLight} />
      <Leaf x={85} y={62} angle={20} scale={2.5} />
      <Slice x={62} y={56} food={food} scale={1.15} />
      <Slice x={100} y={57} food={FOOD_COLORS.green} angle={20} />
      <Slice x={82} y={52} food={food} angle={30} scale={1.05} />
      <Cubes
        points={[
          [74, 66],
          [92, 67],
          [50, 62],
        ]}
        color={food.main}
      />
    </Bowl>
  );
}

export function StewDrawing({ food }: DrawingProps): ReactElement {
  return (
    <>
      <Shadow radius={44} />
      <Steam />
      <Stroke d="M42 66H29v9h13M118 66h13v9h-13" color={PROPS.enamelShade} width={4.5} />
      <Path d="M38 56h84v28c0 15-14 21-42 21s-42-6-42-21z" fill={PROPS.enamel} />
      <Ellipse cx={80} cy={56} rx={44} ry={14} fill={PROPS.enamelShade} />
      <Ellipse cx={80} cy={56} rx={39} ry={10.5} fill={food.deep} />
      <Cubes
        points={[
          [56, 55],
          [81, 50],
          [103, 55],
          [75, 59],
        ]}
        color={food.main}
      />
      <Cubes
        points={[
          [68, 52],
          [92, 57],
        ]}
        color={food.pale}
      />
      <Leaf x={86} y={54} angle={55} scale={0.85} />
      <Stroke d="M47 76v7c0 5 2 8 7 10" color={PROPS.china} width={2.5} />
    </>
  );
}

export function SkilletDrawing({ food }: DrawingProps): ReactElement {
  return (
    <>
      <Circle cx={74} cy={66} r={43} fill={PROPS.shadow} />
      <Stroke d="M105 45L124 35" color={PROPS.iron} width={9} />
      <Stroke d="M122 36L143 25" color={PROPS.syrup} width={12} />
      <Circle cx={72} cy={62} r={43} fill={PROPS.iron} />
      <Circle cx={72} cy={62} r={37} fill={PROPS.ironLight} />
      <Cubes
        points={[
          [58, 42],
          [88, 47],
          [72, 62],
          [49, 68],
          [83, 83],
        ]}
        color={food.main}
      />
      <Cubes
        points={[
          [73, 37],
          [60, 56],
          [96, 61],
          [68, 88],
          [79, 72],
        ]}
        color={food.pale}
      />
      <Cubes
        points={[
          [47, 53],
          [76, 50],
          [61, 76],
          [93, 74],
        ]}
        color={food.deep}
      />
      <Leaf x={80} y={62} angle={70} scale={0.8} color={PROPS.leafLight} />
      <Leaf x={62} y={68} angle={-140} scale={0.7} color={PROPS.leafLight} />
    </>
  );
}

export function RoastDrawing({ food }: DrawingProps): ReactElement {
  return (
    <Placed x={80} y={60} angle={-8}>
      <Rect x={-50} y={-33} width={104} height={74} rx={14} fill={PROPS.shadow} />
      <Stroke d="M-50-12h-9v24h9M50-12h9v24h-9" color={PROPS.enamelShade} width={4.5} />
      <Rect x={-52} y={-37} width={104} height={74} rx={14} fill={PROPS.enamel} />
      <Rect x={-46} y={-31} width={92} height={62} rx={9} fill={PROPS.cream} />
      {[-28, 0, 28].map((x) => (
        <Placed key={x} x={x} y={0} angle={x === 0 ? 188 : 8}>
          <Path d="M0-26c15 0 13 20 8 38c-4 18-12 18-16 0c-5-18-7-38 8-38z" fill={food.main} />
          <Stroke d="M-6-12l11-5M-6-2l12-5M-4 8l9-4M-2 17l4-2" color={food.deep} width={2.2} />
        </Placed>
      ))}
      <Dots
        points={[
          [-39, 22],
          [14, -22],
          [39, 21],
        ]}
        color={FOOD_COLORS.red.main}
        size={8}
      />
      <Leaf x={-16} y={27} angle={5} scale={0.85} />
      <Leaf x={15} y={8} angle={170} scale={0.75} color={PROPS.leafLight} />
    </Placed>
  );
}
