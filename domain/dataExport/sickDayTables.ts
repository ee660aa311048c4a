import { NUTRIENT_UNITS } from '@/constants/nutrients';
import type { CsvRow } from '@/domain/documents/csv';
import { sortEvents, type StageData } from '@/domain/sickDays/periods';
import type { SickDayEvent, SickDayStage } from '@/types/records';

import { type Column, createTable, type ExportContext, sortByText } from './columns';

function listStageColumns<Row>(
  { t, format }: ExportContext,
  getStage: (row: Row) => StageData | null,
): Column<Row>[] {
  function formatTarget({ nutrient, dailyLimit, kind }: StageData['targets'][number]): string {
    const amount = `${format.formatInput(dailyLimit)} ${t(`nutrition:units.${NUTRIENT_UNITS[nutrient]}`)}`;
    return `${t(`nutrition:nutrients.${nutrient}`)}: ${amount} (${t(`csv.targetKinds.${kind}`)})`;
  }

  function formatFeed({ portion, times }: StageData['feeds'][number]): string {
    const amount = `${format.formatInput(portion.grams)} ${t('nutrition:units.g')}`;
    return `${portion.snapshot.name}: ${amount} (${times.join(', ')})`;
  }

  return [
    [t('sickDays:csv.stage'), (row) => getStage(row)?.name ?? null],
    [
      t('sickDays:csv.targets'),
      (row) => getStage(row)?.targets.map(formatTarget).join('; ') ?? null,
    ],
    [t('sickDays:csv.feeds'), (row) => getStage(row)?.feeds.map(formatFeed).join('; ') ?? null],
    [t('csv.instructions'), (row) => getStage(row)?.instructions ?? null],
  ];
}

export function createStageTable(context: ExportContext): Iterable<CsvRow> {
  const stages = sortByText(context.records.sick_day_stage, (stage) => stage.createdAt);
  return createTable(
    context,
    stages,
    listStageColumns<SickDayStage>(context, (stage) => stage),
  );
}

export function createSickDayEventTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  return createTable(context, sortEvents(records.sick_day_event), [
    [t('csv.date'), (event) => event.localDate],
    [t('csv.time'), (event) => event.localTime],
    [t('sickDays:csv.event'), (event) => t(`sickDays:eventKinds.${event.kind}`)],
    ...listStageColumns<SickDayEvent>(context, (event) => event.stage),
  ]);
}

export function createCheckInTable(context: ExportContext): Iterable<CsvRow> {
  const { t, records } = context;
  const ketoneNames = t('sickDays:urineKetones', { returnObjects: true });
  const alertnessNames = t('sickDays:alertness', { returnObjects: true });
  return createTable(context, records.check_in, [
    [t('csv.date'), (entry) => entry.localDate],
    [t('csv.time'), (entry) => entry.localTime],
    [t('sickDays:checkIn.temperature'), (entry) => entry.temperature?.value ?? null],
    [t('sickDays:csv.temperatureUnit'), (entry) => entry.temperature?.unit ?? null],
    [t('sickDays:csv.vomitCount'), (entry) => entry.vomitCount],
    [
      t('sickDays:checkIn.urineKetones'),
      (entry) => entry.urineKetones && ketoneNames[entry.urineKetones],
    ],
    [t('sickDays:csv.bloodKetones'), (entry) => entry.bloodKetones],
    [t('sickDays:checkIn.glucose'), (entry) => entry.glucose?.value ?? null],
    [t('sickDays:csv.glucoseUnit'), (entry) => entry.glucose?.unit ?? null],
    [
      t('sickDays:checkIn.alertness'),
      (entry) => entry.alertness && alertnessNames[entry.alertness],
    ],
    [t('csv.note'), (entry) => entry.note],
  ]);
}
