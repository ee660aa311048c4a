import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { ChartSelection } from '@/domain/charts/chartSelection';
import type { ChartGeometry } from '@/domain/charts/chartTypes';

import { getToneColor } from './chartStyle';

const LINE_WIDTH = 1.5;
const MAX_COLUMN_WIDTH = 44;
const HALO_RADIUS = 11;

interface ChartCursorProps {
  geometry: ChartGeometry;
  selection: ChartSelection;
  hasBars: boolean;
}

/** Highlights the selected date: a column behind a bar, or a line through a point. */
export function ChartCursor({ geometry, selection, hasBars }: ChartCursorProps): ReactElement {
  const { colors } = useTheme();
  const { plot, dayWidth, points } = geometry;
  const width = hasBars ? Math.min(MAX_COLUMN_WIDTH, dayWidth) : LINE_WIDTH;
  const selected = selection.pointIndex === null ? undefined : points[selection.pointIndex];

  return (
    <G>
      <Rect
        x={geometry.getDateX(selection.date) - width / 2}
        y={plot.y - SPACING.sm}
        width={width}
        height={plot.height + SPACING.sm}
        rx={Math.min(RADIUS.sm, width / 2)}
        fill={colors.text}
        fillOpacity={width > HALO_RADIUS ? 0.08 : 0.25}
      />
      {selected && !hasBars && (
        <Circle
          cx={selected.x}
          cy={selected.y}
          r={HALO_RADIUS}
          fill={getToneColor(colors, selected.point.tone)}
          fillOpacity={0.25}
        />
      )}
    </G>
  );
}
