import { createChartGeometry } from '@/domain/charts/chartGeometry';
import type { ChartData, ChartGeometry, ChartLabels, ChartPoint } from '@/domain/charts/chartTypes';
import { createTickFormatter } from '@/domain/charts/tickFormatter';
import { type Html, html } from '@/domain/documents/html';
import type { Formatter } from '@/utils/format';
import { groupBy } from '@/utils/groupBy';

/** The narrowest printable width. Charts share it, and so share one time axis. */
const CHART_WIDTH = 675;
const LABEL_SIZE = 9;
const LABEL_GAP = 5;
/** Keeps the first and last marks, and their labels, inside the plot. */
const EDGE_INSET = 6;
/** On a narrower bar an outline would look like a fill. */
const MIN_OUTLINED_DAY_WIDTH = 4;
const MIN_POINT_LABEL_SPACING = 28;

interface ChartOptions {
  height: number;
  format: Formatter;
  labels?: ChartLabels;
  /** Labels the points, unless they are too close together. */
  formatPoint?(index: number): string;
}

function renderAxes(geometry: ChartGeometry, format: Formatter, labels?: ChartLabels): Html {
  const { plot, valueTicks, dateTicks, dateStyle } = geometry;
  const formatTick = createTickFormatter(valueTicks, format);
  const dateY = plot.y + plot.height + LABEL_GAP + LABEL_SIZE;
  const valueLabels = valueTicks.map(
    ({ value, y }) =>
      html`<path class="grid" d="M${plot.x},${y}h${plot.width}" />
        <text x="${plot.x - LABEL_GAP}" y="${y + LABEL_SIZE / 3}" text-anchor="end"
          >${formatTick(value)}</text
        >`,
  );
  const dateLabels = dateTicks.map(
    ({ date, x }) =>
      html`<text x="${x}" y="${dateY}" text-anchor="middle"
        >${labels?.formatDate?.(date) ?? format.formatDate(date, dateStyle)}</text
      >`,
  );
  const curveLabels = geometry.curves?.labels.map(
    ({ name, x, y }) =>
      html`<text x="${x + LABEL_GAP}" y="${y + LABEL_SIZE / 3}"
        >${labels?.formatCurve?.(name)}</text
      >`,
  );
  return html`${valueLabels}${dateLabels}${curveLabels}`;
}

function renderOverlays({ curves, shades, changePath, plot }: ChartGeometry): Html {
  return html`${curves && html`<path class="curve-area" d="${curves.areaPath}" /><path class="median" d="${curves.medianPath}" />`}
    ${shades.map(({ x, width }) => html`<rect class="sick" x="${x}" y="${plot.y}" width="${width}" height="${plot.height}" />`)}
    <path class="change" d="${changePath}" />`;
}

function renderShapes({ points, dayWidth }: ChartGeometry, kind: ChartData['kind']): Html[] {
  const isBar = kind === 'dailyBars';
  const partialClass = isBar && dayWidth < MIN_OUTLINED_DAY_WIDTH ? 'faint' : 'hollow';
  function getClassName({ tone, isPartial }: ChartPoint): string {
    const paint = tone === 'above' || tone === 'below' ? 'outside' : isBar ? 'bar' : 'dot';
    return isPartial ? `${paint} ${partialClass}` : paint;
  }

  return [...groupBy(points, ({ point }) => getClassName(point))].map(([className, group]) => {
    const path = group.map(({ barPath, markPath }) => (barPath ?? '') + (markPath ?? '')).join('');
    return html`<path class="${className}" d="${path}" />`;
  });
}

function renderPointLabels(
  { points }: ChartGeometry,
  formatPoint: (index: number) => string,
): Html[] {
  const isCrowded = points.some(
    ({ x }, index) => x - (points[index - 1]?.x ?? -Infinity) < MIN_POINT_LABEL_SPACING,
  );
  if (isCrowded) return [];
  return points.map(
    ({ x, y }, index) =>
      html`<text class="point" x="${x}" y="${y - LABEL_SIZE + 1}" text-anchor="middle"
        >${formatPoint(index)}</text
      >`,
  );
}

export function renderChart(
  data: ChartData,
  { height, format, labels, formatPoint }: ChartOptions,
): Html {
  const frame = { width: CHART_WIDTH, height, labelSize: LABEL_SIZE, edgeInset: EDGE_INSET };
  const geometry = createChartGeometry(data, frame);
  const bands = geometry.bands.map(
    (band) =>
      html`<rect
        class="band"
        x="${band.x}"
        y="${band.y}"
        width="${band.width}"
        height="${band.height}"
      />`,
  );
  return html`<svg class="chart" viewBox="0 0 ${CHART_WIDTH} ${height}" font-size="${LABEL_SIZE}">
    ${bands} ${renderOverlays(geometry)} ${renderAxes(geometry, format, labels)}
    <path class="band-edge" d="${geometry.bandEdgePath}" />
    <path class="gap" d="${geometry.gapPath}" />
    <path class="line" d="${geometry.linePath}" />
    ${renderShapes(geometry, data.kind)}
    <path class="target" d="${geometry.targetPath}" />
    ${formatPoint && renderPointLabels(geometry, formatPoint)}
  </svg>`;
}

const LEGEND_SYMBOLS = {
  target: html`<path class="target" d="M0,5h16" />`,
  outside: html`<path class="outside" d="M8,1l4.5,8h-9z" />`,
  partial: html`<path class="bar hollow" d="M5,1h6v8h-6z" />`,
  short: html`<path class="bar" d="M8,9l4.5,-8h-9z" />`,
  sick: html`<path class="sick" d="M4,0h8v10h-8z" />`,
  change: html`<path class="change" d="M8,10V6l3,-3l-3,-3l-3,3l3,3" />`,
  gap: html`<path class="gap" d="M5,5h6" />`,
  band: html`<path class="band" d="M0,1h16v8h-16z" /><path class="band-edge" d="M0,1h16M0,9h16" />`,
};

export function renderLegendItem(symbol: keyof typeof LEGEND_SYMBOLS, label: string): Html {
  return html`<span class="legend"
    ><svg viewBox="0 0 16 10">${LEGEND_SYMBOLS[symbol]}</svg>${label}</span
  >`;
}
