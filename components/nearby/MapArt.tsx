import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { useTheme } from '@/context/ThemeContext';

const HEIGHT = 168;
const ROADS_PATH =
  'M-10 44L370 18M-10 138L370 104M64-10L88 180M214-10L236 180M140 34L148 124M298 23L310 110';
const PIN_PATH = 'M0 0C-5-9-14-15-14-25A14 14 0 0 1 14-25C14-15 5-9 0 0Z';

/** A decorative street map with the user at its center. */
export function MapArt(): ReactElement {
  const { colors } = useTheme();
  const pins = [
    { x: 112, y: 78, color: colors.accent.fill },
    { x: 250, y: 66, color: colors.warning.fill },
    { x: 218, y: 146, color: colors.accent.fill },
  ];

  return (
    <View aria-hidden style={{ height: HEIGHT, backgroundColor: colors.accent.tint }}>
      <Svg width="100%" height={HEIGHT} viewBox="0 0 360 168" preserveAspectRatio="xMidYMid slice">
        <Path
          d="M-10 70C40 80 10 150 70 185"
          stroke={colors.info.fill}
          strokeOpacity={0.22}
          strokeWidth={20}
          fill="none"
        />
        <Path d="M250 128L370 118V180H256Z" fill={colors.accent.fill} fillOpacity={0.18} />
        <Path d={ROADS_PATH} stroke={colors.surface} strokeWidth={9} fill="none" />
        <Circle
          cx={180}
          cy={86}
          r={76}
          fill={colors.info.fill}
          fillOpacity={0.07}
          stroke={colors.info.fill}
          strokeOpacity={0.4}
          strokeDasharray="3 5"
        />
        <Circle cx={180} cy={86} r={22} fill={colors.info.fill} fillOpacity={0.18} />
        <Circle
          cx={180}
          cy={86}
          r={9}
          fill={colors.info.fill}
          stroke={colors.surface}
          strokeWidth={3}
        />
        {pins.map(({ x, y, color }) => (
          <G key={x} transform={`translate(${x} ${y})`}>
            <Path d={PIN_PATH} fill={color} stroke={colors.surface} strokeWidth={2} />
            <Circle cy={-25} r={5} fill={colors.surface} />
          </G>
        ))}
      </Svg>
    </View>
  );
}
