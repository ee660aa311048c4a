import { type ScaleLinear, scaleLinear } from 'd3-scale';

import type { ChartData, ChartFrame, Rectangle, ValueTick } from './chartTypes';

const HEADROOM = 0.15;
const CURVE_PADDING = 0.05;
/** Between tick labels, as multiples of the label size. */
const MIN_TICK_SPACING = 1.6;
const PREFERRED_TICK_SPACING = 4.5;

export interface ValueAxis {
  getValueY(value: number): number;
  valueTicks: ValueTick[];
}

function isNumber(value: number | null | undefined): value is number {
  return typeof value === 'number';
}

function getDomain({
  points,
  targets = [],
  ranges = [],
  percentiles = [],
  valueAxis = 'fromZero',
}: ChartData): [number, number] {
  if (typeof valueAxis === 'object') return [valueAxis.min, valueAxis.max];

  const values = [
    ...points.map((point) => point.value),
    ...targets.map((target) => target.value),
    ...ranges.flatMap((range) => [range.low, range.high]).filter(isNumber),
    ...percentiles.flatMap((sample) => [sample.low, sample.high]),
  ];
  const max = Math.max(0, ...values);
  if (max === 0) return [0, 1];
  if (valueAxis === 'fromZero') return [0, max * (1 + HEADROOM)];

  const min = Math.min(...values);
  const padding =
    percentiles.length > 0 ? (max - min) * CURVE_PADDING : Math.max(max - min, max * HEADROOM) / 2;
  return [Math.max(0, min - padding), max + padding];
}

/** In order of priority. */
function listTickCandidates(
  data: ChartData,
  scale: ScaleLinear<number, number>,
  roundTickCount: number,
): number[] {
  if (typeof data.valueAxis === 'object') {
    const { min, max } = data.valueAxis;
    return [min, max, (min + max) / 2];
  }
  const range = data.ranges?.at(-1);
  const candidates = range
    ? [range.high, range.low, 0, scale.ticks().at(-1)]
    : [data.targets?.at(-1)?.value, ...scale.ticks(roundTickCount)];
  return candidates.filter(isNumber);
}

/** Labels the latest target or range first, then the round values that don't collide with it. */
export function createValueAxis(data: ChartData, frame: ChartFrame, plot: Rectangle): ValueAxis {
  const scale = scaleLinear()
    .domain(getDomain(data))
    .range([plot.y + plot.height, plot.y]);
  const roundTickCount = Math.max(2, plot.height / (PREFERRED_TICK_SPACING * frame.labelSize));

  const valueTicks: ValueTick[] = [];
  for (const value of listTickCandidates(data, scale, roundTickCount)) {
    const y = scale(value);
    const isClear = valueTicks.every(
      (tick) => Math.abs(tick.y - y) >= MIN_TICK_SPACING * frame.labelSize,
    );
    if (isClear) valueTicks.push({ value, y });
  }

  return {
    getValueY: (value) => scale(value),
    valueTicks: valueTicks.sort((left, right) => left.value - right.value),
  };
}
