import type { DailyAggregate } from '@/types/deviceSource';
import type { EntityData, RecordEdit } from '@/types/records';

import type { ConnectionKind } from './connections';

type DeviceSampleData = EntityData['device_sample'];

function getSampleKey({ source, kind, localDate }: DeviceSampleData): string {
  return `${source}/${kind}/${localDate}`;
}

/** Whole numbers. Both stores report a missing value as 0, which would chart as a true zero. */
export function normalizeAggregates(aggregates: readonly DailyAggregate[]): DailyAggregate[] {
  return aggregates
    .map((aggregate) => ({ ...aggregate, value: Math.round(aggregate.value) }))
    .filter(({ value }) => value > 0);
}

/** Each edit replaces the day's value from `source`. An unchanged value needs no edit. */
export function createSampleEdits(
  aggregates: readonly DailyAggregate[],
  source: ConnectionKind,
  savedSamples: readonly DeviceSampleData[],
): RecordEdit[] {
  const savedValues = new Map(savedSamples.map((sample) => [getSampleKey(sample), sample.value]));
  return aggregates
    .map((aggregate) => ({ ...aggregate, source }))
    .filter((data) => savedValues.get(getSampleKey(data)) !== data.value)
    .map((data) => ({ entity: 'device_sample', data }));
}
