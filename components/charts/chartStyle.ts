import type { PathProps } from 'react-native-svg';

import type { Colors, Tone } from '@/constants/theme';
import type { ChartTone } from '@/domain/charts/chartTypes';

const THEME_TONES: Record<Exclude<ChartTone, 'plain'>, Tone> = {
  neutral: 'info',
  within: 'success',
  near: 'warning',
  above: 'danger',
  below: 'danger',
  short: 'info',
};

export function getToneColor(colors: Colors, tone: ChartTone): string {
  return tone === 'plain' ? colors.text : colors[THEME_TONES[tone]].fill;
}

/** A partial value is hollow, so it differs by more than colour. */
export function getShapePaint(color: string, isPartial: boolean, canOutline = true): PathProps {
  if (!isPartial) return { fill: color };
  return canOutline
    ? { fill: color, fillOpacity: 0.22, stroke: color, strokeWidth: 1.2 }
    : { fill: color, fillOpacity: 0.35 };
}

export function getTargetPaint(colors: Colors): PathProps {
  return {
    fill: 'none',
    stroke: colors.text,
    strokeOpacity: 0.65,
    strokeWidth: 1.5,
    strokeDasharray: '4 3',
  };
}

export function getSickPaint(colors: Colors): Pick<PathProps, 'fill' | 'fillOpacity'> {
  return { fill: colors.sick.fill, fillOpacity: 0.18 };
}

export function getChangePaint(colors: Colors): PathProps {
  return { fill: colors.muted, stroke: colors.muted, strokeWidth: 1, strokeOpacity: 0.6 };
}
