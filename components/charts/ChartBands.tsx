import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { ChartGeometry } from '@/domain/charts/chartTypes';

import { getChangePaint, getSickPaint } from './chartStyle';

interface ChartBandsProps {
  geometry: ChartGeometry;
  /** Where the sick-day shading starts and ends, so that it can run on into a stacked chart. */
  shadeEdges: { top: number; bottom: number };
}

/** What lies behind the values: ranges, percentile curves, sick days and prescription changes. */
export function ChartBands({ geometry, shadeEdges }: ChartBandsProps): ReactElement {
  const { colors } = useTheme();
  const { bands, bandEdgePath, curves, shades, changePath } = geometry;
  return (
    <G>
      {bands.length > 0 && (
        <G testID="chart-band">
          {bands.map((band) => (
            <Rect key={band.x} {...band} fill={colors.success.tint} />
          ))}
          <Path d={bandEdgePath} stroke={colors.success.fill} strokeOpacity={0.55} />
        </G>
      )}
      {curves && (
        <G testID="chart-percentiles">
          <Path d={curves.areaPath} fill={colors.info.fill} fillOpacity={0.16} />
          <Path d={curves.medianPath} fill="none" stroke={colors.info.fill} strokeDasharray="4 3" />
        </G>
      )}
      {shades.map((shade) => (
        <Rect
          key={shade.x}
          testID="chart-sick"
          {...shade}
          y={shadeEdges.top}
          height={shadeEdges.bottom - shadeEdges.top}
          {...getSickPaint(colors)}
        />
      ))}
      {changePath ? (
        <Path testID="chart-change" d={changePath} {...getChangePaint(colors)} />
      ) : null}
    </G>
  );
}
