import type { CsvRow } from '@/domain/documents/csv';

import { createTable, type ExportContext, sortByText } from './columns';

export function createPendingSampleTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const samples = sortByText(records.pending_sample, (sample) => sample.collectedAt);
  return createTable(context, samples, [
    [t('csv.date'), (sample) => sample.collectedAt],
    [t('csv.time'), (sample) => sample.collectedTime],
    [t('csv.note'), (sample) => sample.note],
  ]);
}

export function createSampleScheduleTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.sample_schedule, [
    [t('csv.from'), (schedule) => schedule.startDate],
    [t('csv.time'), (schedule) => schedule.time],
    [t('labs:schedule.intervalDays'), (schedule) => schedule.intervalDays],
  ]);
}

export function createGrowthTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const measurements = sortByText(
    records.growth_measurement,
    (item) => item.measuredOn + item.kind,
  );
  return createTable(context, measurements, [
    [t('csv.date'), (measurement) => measurement.measuredOn],
    [t('csv.measurement'), ({ kind }) => t(`growth:kinds.${kind}`)],
    [t('csv.value'), (measurement) => measurement.value],
    [t('csv.unit'), ({ kind }) => t(kind === 'weight' ? 'growth:units.kg' : 'growth:units.cm')],
  ]);
}

export function createGrowthReferenceTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, records.growth_reference, [
    [t('growth:sex.label'), ({ sex }) => t(`growth:sex.${sex}`)],
  ]);
}
