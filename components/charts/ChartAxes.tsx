import { memo, type ReactElement } from 'react';
import { G, Line, Text as SvgText } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { useTheme } from '@/context/ThemeContext';
import type { ChartGeometry, ChartLabels } from '@/domain/charts/chartTypes';
import { createTickFormatter } from '@/domain/charts/tickFormatter';
import { useFormat } from '@/hooks/useFormat';

const LABEL_GAP = 6;

interface ChartAxesProps {
  geometry: ChartGeometry;
  labelSize: number;
  labels?: ChartLabels;
}

export const ChartAxes = memo(function ChartAxes({
  geometry,
  labelSize,
  labels,
}: ChartAxesProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const { plot, valueTicks, dateTicks, dateStyle } = geometry;
  const formatTick = createTickFormatter(valueTicks, format);
  const baselineY = plot.y + plot.height;
  const labelProps = { fill: colors.muted, fontFamily: FONTS.semibold, fontSize: labelSize };

  return (
    <G>
      {valueTicks.map(({ value, y }) => (
        <G key={value}>
          <Line
            x1={plot.x}
            x2={plot.x + plot.width}
            y1={y}
            y2={y}
            stroke={colors.muted}
            strokeOpacity={y === baselineY ? 0.3 : 0.12}
          />
          <SvgText {...labelProps} x={plot.x - LABEL_GAP} y={y + labelSize / 3} textAnchor="end">
            {formatTick(value)}
          </SvgText>
        </G>
      ))}
      {dateTicks.map(({ date, x }) => (
        <SvgText
          {...labelProps}
          key={date}
          x={x}
          y={baselineY + LABEL_GAP + labelSize}
          textAnchor="middle"
        >
          {labels?.formatDate?.(date) ?? format.formatDate(date, dateStyle)}
        </SvgText>
      ))}
      {geometry.curves?.labels.map(({ name, x, y }) => (
        <SvgText {...labelProps} key={name} x={x + LABEL_GAP} y={y + labelSize / 3}>
          {labels?.formatCurve?.(name)}
        </SvgText>
      ))}
      {labels?.caption ? (
        <SvgText {...labelProps} x={plot.x} y={labelSize * 1.3}>
          {labels.caption}
        </SvgText>
      ) : null}
    </G>
  );
});
