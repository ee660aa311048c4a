import type { DateSpan, LocalDate } from '@/types/dates';

/** How a value relates to its limit or range. `neutral` has none, or has a goal. `plain` is a
 * sample that needs no emphasis. `short` is a day under its limit's minimum. */
export type ChartTone = 'plain' | 'neutral' | 'within' | 'near' | 'above' | 'below' | 'short';

export interface ChartPoint {
  date: LocalDate;
  value: number;
  tone: ChartTone;
  /** The value is a bound, not a total: an unfinished day, an unknown value, or "<5". */
  isPartial: boolean;
}

export interface TargetSpan extends DateSpan {
  value: number;
}

/** At least one bound is set. */
export interface RangeSpan extends DateSpan {
  low: number | null;
  high: number | null;
}

export type CurveName = 'low' | 'median' | 'high';
export type PercentileSample = Record<CurveName, number> & { date: LocalDate };

/** Text that replaces or adds to the default labels. */
export interface ChartLabels {
  /** Above the plot. */
  caption?: string;
  formatDate?(date: LocalDate): string;
  formatCurve?(name: CurveName): string;
}

/** What a chart shows, independent of its size. `from` and `to` bound the time axis. */
export interface ChartData extends DateSpan {
  /**
   * `dailyBars` and `dailyLine` hold at most one point a day, and a day without one is a gap.
   * `samples` joins points however far apart they are, and allows several on one date.
   */
  kind: 'dailyBars' | 'dailyLine' | 'samples';
  /** Sorted by date. */
  points: readonly ChartPoint[];
  targets?: readonly TargetSpan[];
  ranges?: readonly RangeSpan[];
  sickSpans?: readonly DateSpan[];
  /** The dates on which a prescription changed. */
  changeDates?: readonly LocalDate[];
  /** Sorted by date. */
  percentiles?: readonly PercentileSample[];
  /** Replaces the evenly spaced labels of the time axis. */
  tickDates?: readonly LocalDate[];
  /** The default is `fromZero`; `fitted` surrounds the values. */
  valueAxis?: 'fromZero' | 'fitted' | { min: number; max: number };
}

/** In points (or CSS pixels). Charts with equal frames and dates have equal time axes. */
export interface ChartFrame {
  width: number;
  height: number;
  /** The font size of the axis labels; the margins derive from it. */
  labelSize: number;
  /** Extra space before the first date and after the last. */
  edgeInset?: number;
  hasCaption?: boolean;
  /** For a chart that is stacked on another with the same dates. */
  hidesDates?: boolean;
}

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PlottedPoint {
  point: ChartPoint;
  x: number;
  y: number;
  /** SVG path data of the bar; null in a line chart. */
  barPath: string | null;
  /** SVG path data of the dot or triangle; null for a bar that is not above its limit. */
  markPath: string | null;
}

export interface DateTick {
  date: LocalDate;
  /** The centre of the label, shifted inward if it would leave the frame. */
  x: number;
}

export interface ValueTick {
  value: number;
  y: number;
}

/** Coordinates and SVG path data, with no colours or text. */
export interface ChartGeometry {
  plot: Rectangle;
  /** The width of one day. */
  dayWidth: number;
  /** The x of a date's centre. */
  getDateX(date: LocalDate): number;
  /** The date under `x`, clamped to the axis. */
  getDateAt(x: number): LocalDate;
  /** In the order of `ChartData.points`. */
  points: PlottedPoint[];
  linePath: string;
  targetPath: string;
  bands: Rectangle[];
  /** The bounds of the bands. The open side of a one-sided range has no edge. */
  bandEdgePath: string;
  /** A dash on the baseline for each day without a bar. */
  gapPath: string;
  /** The columns of the sick spans. */
  shades: Pick<Rectangle, 'x' | 'width'>[];
  changePath: string;
  /** Each label is at the right end of its curve. */
  curves: {
    areaPath: string;
    medianPath: string;
    labels: { name: CurveName; x: number; y: number }[];
  } | null;
  dateTicks: DateTick[];
  /** The `formatDate` style that suits `dateTicks`. */
  dateStyle: 'weekday' | 'short' | 'month';
  valueTicks: ValueTick[];
}
