import type { ChartData, ChartTone, RangeSpan } from '@/domain/charts/chartTypes';
import type { DateSpan } from '@/types/dates';
import { addDays, getDaysBetween, isInSpan } from '@/utils/dates';

import type { LabReading } from './labSeries';
import type { LabStatus } from './labStatus';

const STATUS_TONES: Record<LabStatus, ChartTone> = {
  in_range: 'within',
  above: 'above',
  below: 'below',
  indeterminate: 'plain',
  no_range: 'plain',
};

/** A changed range takes over halfway between two samples, so each lies inside its own span. */
function getRangeSpans(readings: readonly LabReading[], span: DateSpan): RangeSpan[] {
  const lastReadingsOfDay = readings.filter(
    ({ date }, index) => date !== readings[index + 1]?.date,
  );
  const spans: RangeSpan[] = [];
  lastReadingsOfDay.forEach(({ date, rangeLow: low, rangeHigh: high }, index) => {
    const nextDate = lastReadingsOfDay[index + 1]?.date;
    const to = nextDate ? addDays(date, Math.floor(getDaysBetween(date, nextDate) / 2)) : span.to;
    const previous = spans.at(-1);
    if (previous && previous.low === low && previous.high === high) previous.to = to;
    else spans.push({ from: previous ? addDays(previous.to, 1) : span.from, to, low, high });
  });
  return spans.filter(({ low, high }) => low !== null || high !== null);
}

export function getReadingsInSpan(readings: readonly LabReading[], span: DateSpan): LabReading[] {
  return readings.filter(({ date }) => isInSpan(date, span));
}

/** One point for each of `readings`, which are oldest first and lie within `span`. */
export function createLabChart(readings: readonly LabReading[], span: DateSpan): ChartData {
  return {
    kind: 'samples',
    from: span.from,
    to: span.to,
    ranges: getRangeSpans(readings, span),
    points: readings.map(({ date, value, status, comparator }) => ({
      date,
      value,
      tone: STATUS_TONES[status],
      isPartial: comparator !== null,
    })),
  };
}
