import { memo, type ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { ChartGeometry, ChartPoint } from '@/domain/charts/chartTypes';

import { getShapePaint, getTargetPaint, getToneColor } from './chartStyle';

/** On a narrower bar an outline would look like a fill. */
const MIN_OUTLINED_DAY_WIDTH = 6;

interface ShapeGroup extends Pick<ChartPoint, 'tone' | 'isPartial'> {
  path: string;
}

/** Each SVG element is a native view, so shapes with equal paint share one path. */
function groupShapes(geometry: ChartGeometry): ShapeGroup[] {
  const groups = new Map<string, ShapeGroup>();
  for (const { point, barPath, markPath } of geometry.points) {
    const { tone, isPartial } = point;
    const key = `${tone}-${isPartial}`;
    const path = (groups.get(key)?.path ?? '') + (barPath ?? '') + (markPath ?? '');
    groups.set(key, { tone, isPartial, path });
  }
  return [...groups.values()];
}

interface ChartSeriesProps {
  geometry: ChartGeometry;
  hasBars: boolean;
}

export const ChartSeries = memo(function ChartSeries({
  geometry,
  hasBars,
}: ChartSeriesProps): ReactElement {
  const { colors } = useTheme();
  const { linePath, gapPath, targetPath } = geometry;
  const lineColor = getToneColor(
    colors,
    geometry.points.every(({ point }) => point.tone === 'neutral') ? 'neutral' : 'plain',
  );
  const canOutline = !hasBars || geometry.dayWidth >= MIN_OUTLINED_DAY_WIDTH;

  return (
    <G>
      {gapPath ? <Path d={gapPath} stroke={colors.muted} strokeWidth={1.5} /> : null}
      {linePath ? (
        <Path d={linePath} fill="none" stroke={lineColor} strokeWidth={2} strokeLinejoin="round" />
      ) : null}
      {groupShapes(geometry).map(({ tone, isPartial, path }) => (
        <Path
          key={`${tone}-${isPartial}`}
          testID={`chart-${tone}${isPartial ? '-partial' : ''}`}
          d={path}
          {...getShapePaint(
            getToneColor(colors, !hasBars && tone === 'within' ? 'plain' : tone),
            isPartial,
            canOutline,
          )}
        />
      ))}
      {targetPath ? <Path d={targetPath} {...getTargetPaint(colors)} /> : null}
    </G>
  );
});
