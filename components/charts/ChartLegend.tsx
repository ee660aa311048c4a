import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useTheme } from '@/context/ThemeContext';
import type { ChartTone } from '@/domain/charts/chartTypes';
import { createBarPath, createHorizontalPath, createMarkPath } from '@/domain/charts/shapes';

import { getShapePaint, getToneColor } from './chartStyle';

const SIZE = 12;
const SWATCH_PATH = createBarPath({ x: 2, y: 1, width: SIZE - 4, height: SIZE - 2 });

export interface LegendItem {
  symbol: ChartTone | 'partial' | 'gap';
  label: string;
}

function LegendSymbol({ symbol }: Pick<LegendItem, 'symbol'>): ReactElement {
  const { colors } = useTheme();
  if (symbol === 'gap') {
    const path = createHorizontalPath(2, SIZE - 2, SIZE / 2);
    return <Path d={path} stroke={colors.muted} strokeWidth={1.5} />;
  }
  if (symbol === 'partial') return <Path d={SWATCH_PATH} {...getShapePaint(colors.muted, true)} />;

  const isTriangle = symbol === 'above' || symbol === 'below';
  const path = isTriangle ? createMarkPath(symbol, SIZE / 2, SIZE / 2 + 1, 3.2) : SWATCH_PATH;
  return <Path d={path} fill={getToneColor(colors, symbol)} />;
}

/** Hidden from screen readers, which hear each value's status in words. */
export function ChartLegend({ items }: { items: readonly LegendItem[] }): ReactElement {
  return (
    <Row aria-hidden canWrap gap="xs" style={{ columnGap: SIZE }}>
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
