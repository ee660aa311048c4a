import { line } from 'd3-shape';

import { getDaysBetween } from '@/utils/dates';
import { clamp } from '@/utils/math';

import type { ChartData, ChartFrame, ChartGeometry, ChartPoint, PlottedPoint } from './chartTypes';
import { createLayout, getSpanEdges, type Layout } from './layout';
import { createChangePath, createCurves, createShades } from './overlays';
import { createBarPath, createHorizontalPath, createMarkPath } from './shapes';

const BAR_WIDTH_RATIO = 0.62;
const MAX_BAR_WIDTH = 28;
/** A logged zero keeps a visible bar, which distinguishes it from a gap. */
const MIN_BAR_HEIGHT = 3;
const MIN_MARK_RADIUS = 1.8;
const MAX_MARK_RADIUS = 4.2;
const MAX_GAP_DASH_WIDTH = 7;
/** Narrower dashes would merge into a line that reads as a value. */
const MIN_GAP_DAY_WIDTH = 1.5;
const GAP_DASH_OFFSET = 7;

type Position = [x: number, y: number];

const createLinePath = line<Position>().digits(2);

function getMarkRadius({ data, plot, dayWidth }: Layout): number {
  const spacing = data.kind === 'samples' ? plot.width / data.points.length : dayWidth;
  return clamp(spacing * 0.3, MIN_MARK_RADIUS, MAX_MARK_RADIUS);
}

function plotPoint(point: ChartPoint, layout: Layout): PlottedPoint {
  const { data, plot, dayWidth } = layout;
  const x = layout.getDateX(point.date);
  const valueY = layout.getValueY(point.value);
  const radius = getMarkRadius(layout);
  if (data.kind !== 'dailyBars') {
    const markPath = createMarkPath(point.tone, x, valueY, radius);
    return { point, x, y: valueY, barPath: null, markPath };
  }

  const baselineY = plot.y + plot.height;
  const y = Math.min(valueY, baselineY - MIN_BAR_HEIGHT);
  const width = Math.min(MAX_BAR_WIDTH, dayWidth * BAR_WIDTH_RATIO);
  const barPath = createBarPath({ x: x - width / 2, y, width, height: baselineY - y });
  const markPath =
    point.tone === 'above' || point.tone === 'short'
      ? createMarkPath(point.tone, x, y - radius - 3, radius * 0.7)
      : null;
  return { point, x, y, barPath, markPath };
}

/** Splits `items` wherever `isContinued` is false, and returns one subpath for each run. */
function createRunPaths<Item>(
  items: readonly Item[],
  isContinued: (previous: Item, item: Item) => boolean,
  listPositions: (item: Item) => Position[],
): string {
  const runs: Position[][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous === undefined || !isContinued(previous, item)) runs.push([]);
    runs.at(-1)?.push(...listPositions(item));
  });
  return runs
    .filter((run) => run.length > 1)
    .map((run) => createLinePath(run))
    .join('');
}

function createValueLinePath(points: readonly PlottedPoint[], { kind }: ChartData): string {
  if (kind === 'dailyBars') return '';
  return createRunPaths(
    points,
    (previous, { point }) =>
      kind === 'samples' || getDaysBetween(previous.point.date, point.date) === 1,
    ({ x, y }) => [[x, y]],
  );
}

function createTargetPath(layout: Layout): string {
  return createRunPaths(
    layout.data.targets ?? [],
    (previous, target) => getDaysBetween(previous.to, target.from) === 1,
    (target) => {
      const { left, right } = getSpanEdges(target, layout);
      const y = layout.getValueY(target.value);
      return [
        [left, y],
        [right, y],
      ];
    },
  );
}

function createBands(layout: Layout): Pick<ChartGeometry, 'bands' | 'bandEdgePath'> {
  const { data, plot, getValueY } = layout;
  const edgePaths: string[] = [];
  const bands = (data.ranges ?? []).map((range) => {
    const { left, right } = getSpanEdges(range, layout);
    const top = range.high === null ? plot.y : getValueY(range.high);
    const bottom = range.low === null ? plot.y + plot.height : getValueY(range.low);
    if (range.high !== null) edgePaths.push(createHorizontalPath(left, right, top));
    if (range.low !== null) edgePaths.push(createHorizontalPath(left, right, bottom));
    return { x: left, y: top, width: right - left, height: bottom - top };
  });
  return { bands, bandEdgePath: edgePaths.join('') };
}

function createGapPath({ data, plot, dayWidth, getDateX }: Layout): string {
  if (data.kind !== 'dailyBars' || dayWidth < MIN_GAP_DAY_WIDTH) return '';
  const plottedDays = new Set(data.points.map((point) => getDaysBetween(data.from, point.date)));
  const halfWidth = Math.min(MAX_GAP_DASH_WIDTH, dayWidth * BAR_WIDTH_RATIO) / 2;
  const firstX = getDateX(data.from);
  const y = plot.y + plot.height - GAP_DASH_OFFSET;
  return Array.from({ length: getDaysBetween(data.from, data.to) + 1 }, (_, dayIndex) => {
    const x = firstX + dayIndex * dayWidth;
    return plottedDays.has(dayIndex) ? '' : createHorizontalPath(x - halfWidth, x + halfWidth, y);
  }).join('');
}

/** Lays out `data` in `frame`. Screens and the report draw the same result. */
export function createChartGeometry(data: ChartData, frame: ChartFrame): ChartGeometry {
  const layout = createLayout(data, frame);
  const points = data.points.map((point) => plotPoint(point, layout));

  return {
    ...layout,
    ...createBands(layout),
    points,
    linePath: createValueLinePath(points, data),
    targetPath: createTargetPath(layout),
    gapPath: createGapPath(layout),
    shades: createShades(layout),
    changePath: createChangePath(layout),
    curves: createCurves(layout),
  };
}
