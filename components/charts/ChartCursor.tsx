import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { ChartSelection } from '@/domain/charts/chartSelection';
import type { ChartGeometry } from '@/domain/charts/chartTypes';

import { getToneColor } from './chartStyle';

const MIN_COLUMN_WIDTH = 3;
const MAX_COLUMN_WIDTH = 44;
const HALO_RADIUS = 11;

interface ChartCursorProps {
  geometry: ChartGeometry;
  selection: ChartSelection;
}

/** Highlights the selected date's column, and its point in a line chart. */
export function ChartCursor({ geometry, selection }: ChartCursorProps): ReactElement {
  const { colors } = useTheme();
  const { plot, dayWidth, points } = geometry;
  const width = Math.min(MAX_COLUMN_WIDTH, Math.max(MIN_COLUMN_WIDTH, dayWidth));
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
      {selected && selected.barPath === null && (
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
