import { scaleLinear } from 'd3-scale';

import type { LocalDate } from '@/types/dates';
import { DAYS_PER_WEEK, fromDayNumber, toDayNumber } from '@/utils/dates';
import { clamp } from '@/utils/math';

import type { ChartData, ChartFrame, ChartGeometry, Rectangle } from './chartTypes';

const DAYS_PER_YEAR = 365;
const MAX_DATE_TICK_COUNT = 6;
/** The widths of the longest label of each style, as multiples of the label size. */
const LABEL_WIDTHS = { weekday: 2.4, short: 3.6, month: 4.8 };
/** Leaves room for the last label, which may be shifted inward. */
const LABEL_SPACING_FACTOR = 1.6;

export type TimeAxis = Pick<
  ChartGeometry,
  'dayWidth' | 'getDateX' | 'getDateAt' | 'dateTicks' | 'dateStyle'
>;

/** Scales day numbers, not `Date` objects, so no time zone can move a date. */
export function createTimeAxis(data: ChartData, frame: ChartFrame, plot: Rectangle): TimeAxis {
  const firstDay = toDayNumber(data.from);
  const lastDay = toDayNumber(data.to);
  const dayCount = lastDay - firstDay + 1;
  const edgeInset = frame.edgeInset ?? 0;
  const scale = scaleLinear()
    .domain([firstDay - 0.5, lastDay + 0.5])
    .range([plot.x + edgeInset, plot.x + plot.width - edgeInset]);
  const dayWidth = (plot.width - 2 * edgeInset) / dayCount;

  const showsWeekdays =
    dayCount === DAYS_PER_WEEK &&
    edgeInset === 0 &&
    dayWidth >= LABEL_WIDTHS.weekday * frame.labelSize;
  const dateStyle = showsWeekdays ? 'weekday' : dayCount >= DAYS_PER_YEAR ? 'month' : 'short';
  const labelWidth = LABEL_WIDTHS[dateStyle] * frame.labelSize;

  function listTickDays(): number[] {
    if (frame.hidesDates) return [];
    if (data.tickDates) return data.tickDates.map(toDayNumber);
    const minStep = showsWeekdays ? 1 : Math.ceil((labelWidth * LABEL_SPACING_FACTOR) / dayWidth);
    const maxIntervalCount = showsWeekdays ? DAYS_PER_WEEK : MAX_DATE_TICK_COUNT - 1;
    const intervalCount = Math.min(maxIntervalCount, Math.floor((dayCount - 1) / minStep));
    if (intervalCount === 0) return [lastDay];
    return Array.from({ length: intervalCount + 1 }, (_, index) =>
      Math.round(firstDay + (index * (dayCount - 1)) / intervalCount),
    );
  }

  function getDateAt(x: number): LocalDate {
    return fromDayNumber(clamp(Math.round(scale.invert(x)), firstDay, lastDay));
  }

  return {
    dayWidth,
    dateStyle,
    getDateAt,
    getDateX: (date) => scale(toDayNumber(date)),
    dateTicks: listTickDays().map((day) => ({
      date: fromDayNumber(day),
      x: Math.min(scale(day), frame.width - labelWidth / 2),
    })),
  };
}
