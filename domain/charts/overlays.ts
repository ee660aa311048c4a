import { area, line } from 'd3-shape';

import type { ChartGeometry, PercentileSample } from './chartTypes';
import { getSpanEdges, type Layout } from './layout';
import { createMarkerPath } from './shapes';

/** On a year's axis one day is narrower than a point. */
const MIN_SHADE_WIDTH = 2;

const CURVE_NAMES = ['low', 'median', 'high'] as const;

export function createShades(layout: Layout): ChartGeometry['shades'] {
  return (layout.data.sickSpans ?? []).map((span) => {
    const { left, right } = getSpanEdges(span, layout);
    return { x: left, width: Math.max(MIN_SHADE_WIDTH, right - left) };
  });
}

export function createChangePath({ data, plot, dayWidth, getDateX }: Layout): string {
  return (data.changeDates ?? [])
    .map((date) => createMarkerPath(getDateX(date) - dayWidth / 2, plot.y, plot.y + plot.height))
    .join('');
}

export function createCurves({ data, getDateX, getValueY }: Layout): ChartGeometry['curves'] {
  const samples = data.percentiles ?? [];
  const last = samples.at(-1);
  if (!last) return null;
  const getX = (sample: PercentileSample): number => getDateX(sample.date);
  const createArea = area<PercentileSample>(
    getX,
    ({ low }) => getValueY(low),
    ({ high }) => getValueY(high),
  );
  const createLine = line<PercentileSample>(getX, ({ median }) => getValueY(median));
  return {
    areaPath: createArea.digits(2)(samples) ?? '',
    medianPath: createLine.digits(2)(samples) ?? '',
    labels: CURVE_NAMES.map((name) => ({ name, x: getX(last), y: getValueY(last[name]) })),
  };
}
