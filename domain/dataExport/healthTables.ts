import type { CsvRow } from '@/domain/documents/csv';
import { getLabStatus } from '@/domain/labs/labStatus';
import { RATINGS } from '@/domain/wellbeing/ratings';

import { createTable, type ExportContext } from './columns';

export function createLabTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records, labs } = context;
  const statusNames = t('labs:status', { returnObjects: true });
  return createTable(context, records.lab_result, [
    [t('csv.date'), (result) => result.collectedAt],
    [t('csv.time'), (result) => result.collectedTime ?? null],
    [t('csv.analyte'), (result) => labs.formatAnalyte(result.analyte)],
    [t('csv.comparator'), (result) => result.comparator],
    [t('csv.value'), (result) => result.value],
    [t('csv.unit'), (result) => result.unit],
    [t('csv.rangeLow'), (result) => result.rangeLow],
    [t('csv.rangeHigh'), (result) => result.rangeHigh],
    [t('csv.status'), (result) => statusNames[getLabStatus(result)]],
    [t('csv.note'), (result) => result.note],
  ]);
}

export function createMoodTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records, wellbeing } = context;
  // Translated once, since a history has thousands of rows.
  const moodNames = new Map<number, string>(
    RATINGS.map((score) => [score, wellbeing.formatMood(score)]),
  );
  return createTable(context, records.mood_entry, [
    [t('csv.date'), (entry) => entry.localDate],
    [t('csv.time'), (entry) => entry.localTime],
    [t('csv.mood'), (entry) => moodNames.get(entry.score) ?? null],
    [t('csv.score'), (entry) => entry.score],
    [t('csv.note'), (entry) => entry.note],
  ]);
}

export function createSymptomTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records, wellbeing } = context;
  return createTable(context, records.symptom_entry, [
    [t('csv.date'), (entry) => entry.localDate],
    [t('csv.time'), (entry) => entry.localTime],
    [t('csv.symptoms'), (entry) => wellbeing.formatSymptoms(entry)],
    [t('csv.severity'), (entry) => entry.severity],
    [t('csv.note'), (entry) => entry.note],
  ]);
}

export function createDeviceTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const kinds = t('csv.deviceKinds', { returnObjects: true });
  const sourceNames = t('csv.deviceSources', { returnObjects: true });
  return createTable(context, records.device_sample, [
    [t('csv.date'), (sample) => sample.localDate],
    [t('csv.measurement'), (sample) => kinds[sample.kind].name],
    [t('csv.value'), (sample) => sample.value],
    [t('csv.unit'), (sample) => kinds[sample.kind].unit],
    [t('csv.source'), (sample) => sourceNames[sample.source]],
  ]);
}
