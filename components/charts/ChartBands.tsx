import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';
import type { ChartGeometry } from '@/domain/charts/chartTypes';

export function ChartBands({ geometry }: { geometry: ChartGeometry }): ReactElement | null {
  const { colors } = useTheme();
  if (geometry.bands.length === 0) return null;
  return (
    <G testID="chart-band">
      {geometry.bands.map((band) => (
        <Rect key={band.x} {...band} fill={colors.success.tint} />
      ))}
      <Path d={geometry.bandEdgePath} stroke={colors.success.fill} strokeOpacity={0.55} />
    </G>
  );
}
