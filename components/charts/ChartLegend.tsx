import type { ReactElement } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { Row, Text } from '@/components/ui';
import { useTheme } from '@/context/ThemeContext';
import type { ChartTone } from '@/domain/charts/chartTypes';
import {
  createBarPath,
  createHorizontalPath,
  createMarkerPath,
  createMarkPath,
} from '@/domain/charts/shapes';

import {
  getChangePaint,
  getShapePaint,
  getSickPaint,
  getTargetPaint,
  getToneColor,
} from './chartStyle';

const SIZE = 12;
const SWATCH_PATH = createBarPath({ x: 2, y: 1, width: SIZE - 4, height: SIZE - 2 });

export interface LegendItem {
  symbol: ChartTone | 'partial' | 'partialMark' | 'target' | 'band' | 'sick' | 'change';
  label: string;
}

function LegendSymbol({ symbol }: Pick<LegendItem, 'symbol'>): ReactElement {
  const { colors } = useTheme();
  if (symbol === 'target') {
    return <Path d={createHorizontalPath(0, SIZE, SIZE / 2)} {...getTargetPaint(colors)} />;
  }
  if (symbol === 'sick') {
    return (
      <Rect
        x={1}
        y={1}
        width={SIZE - 2}
        height={SIZE - 2}
        rx={2}
        stroke={colors.sick.fill}
        {...getSickPaint(colors)}
      />
    );
  }
  if (symbol === 'change') {
    return <Path d={createMarkerPath(SIZE / 2, SIZE / 2 + 1, SIZE)} {...getChangePaint(colors)} />;
  }
  if (symbol === 'partial') return <Path d={SWATCH_PATH} {...getShapePaint(colors.muted, true)} />;
  if (symbol === 'partialMark') {
    const path = createMarkPath('neutral', SIZE / 2, SIZE / 2, SIZE / 3);
    return <Path d={path} {...getShapePaint(colors.muted, true)} />;
  }
  if (symbol === 'band') {
    const { tint, fill } = colors.success;
    return <Rect x={1} y={1} width={SIZE - 2} height={SIZE - 2} rx={2} fill={tint} stroke={fill} />;
  }

  const isTriangle = symbol === 'above' || symbol === 'below' || symbol === 'short';
  const path = isTriangle ? createMarkPath(symbol, SIZE / 2, SIZE / 2 + 1, 3.2) : SWATCH_PATH;
  return <Path d={path} fill={getToneColor(colors, symbol)} />;
}

export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Row accessible canWrap gap="xs" style={{ columnGap: SIZE }}>
      {items.map(({ symbol, label }) => (
        <Row key={symbol} gap="xs">
          <Svg width={SIZE} height={SIZE}>
            <LegendSymbol symbol={symbol} />
          </Svg>
          <Text variant="micro" color="muted">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}
