import type { ChartData } from '@/domain/charts/chartTypes';
import type { DateSpan, LocalDate } from '@/types/dates';
import type { EntityData } from '@/types/records';
import { isInSpan, MINUTES_PER_HOUR } from '@/utils/dates';
import { getMean } from '@/utils/math';

import { type DailyValue, sortByDate } from './dailyValues';

type DeviceSampleData = EntityData['device_sample'];

export type DeviceKind = DeviceSampleData['kind'];

export const DEVICE_KINDS = [
  'sleep_min',
  'rest_hr',
  'steps',
] as const satisfies readonly DeviceKind[];

/** For a value in the chart's unit. */
export const DEVICE_DECIMAL_COUNTS: Record<DeviceKind, number> = {
  sleep_min: 1,
  rest_hr: 0,
  steps: 0,
};

export interface DeviceTrend {
  kind: DeviceKind;
  /** Sleep is in hours. */
  chart: ChartData;
  /** In the chart's unit. */
  average: number | null;
}

/** A source that was worn for part of the day undercounts, so the larger total is the truer one. */
function isPreferred(sample: DeviceSampleData, other: DeviceSampleData): boolean {
  return sample.kind === 'rest_hr' ? sample.source === 'health_store' : sample.value > other.value;
}

/** One value for each date that has a sample, oldest first. Sources are never added together. */
export function getDailyDeviceValues(
  samples: readonly DeviceSampleData[],
  kind: DeviceKind,
  span: DateSpan,
): DailyValue[] {
  const samplesByDate = new Map<LocalDate, DeviceSampleData>();
  for (const sample of samples) {
    if (sample.kind !== kind || !isInSpan(sample.localDate, span)) continue;
    const other = samplesByDate.get(sample.localDate);
    if (!other || isPreferred(sample, other)) samplesByDate.set(sample.localDate, sample);
  }
  return sortByDate([...samplesByDate].map(([date, { value }]) => ({ date, value })));
}

/** Steps on `today` are still accumulating, so they stay out of the average. */
export function getDeviceTrend(
  samples: readonly DeviceSampleData[],
  kind: DeviceKind,
  span: DateSpan,
  today: LocalDate,
): DeviceTrend {
  const points = getDailyDeviceValues(samples, kind, span).map(({ date, value }) => ({
    date,
    value: kind === 'sleep_min' ? value / MINUTES_PER_HOUR : value,
    tone: 'neutral' as const,
    isPartial: kind === 'steps' && date === today,
  }));
  return {
    kind,
    average: getMean(points.filter((point) => !point.isPartial).map((point) => point.value)),
    chart:
      kind === 'rest_hr'
        ? { ...span, points, kind: 'dailyLine', valueAxis: 'fitted' }
        : { ...span, points, kind: 'dailyBars' },
  };
}
