import type { ExportContext } from '@/domain/dataExport/columns';
import { createEntityTable } from '@/domain/dataExport/csvExport';
import { createCsv, type CsvRow } from '@/domain/documents/csv';

import type { Report } from '../report';
import type { ReportText } from '../reportText';
import type { ReportSection } from '../reportTypes';
import {
  createAdherenceTable,
  createDoseRemarkTable,
  createFeedAdherenceTable,
} from './adherenceTables';
import { createDailyTable } from './dailyTable';
import { SECTION_ENTITIES, selectReportRecords } from './reportEntities';

/** The first of `rows` is the header. */
type TitledTable = [title: string, rows: CsvRow[]];

/** The tables that are calculated, and so are not in the export. */
function listSummaryTables(
  section: ReportSection,
  report: Report,
  text: ReportText,
  context: ExportContext,
): TitledTable[] {
  const { t } = text;
  if (section === 'diet' && report.diet) {
    const dietContext = {
      ...context,
      records: { ...context.records, custom_food: report.diet.formula.recipes },
    };
    return [
      [t('daily.title'), createDailyTable(report, text, context)],
      [t('formula.plan'), createFeedAdherenceTable(report.diet.formula, text)],
      [t('formula.recipes'), [...createEntityTable(dietContext, 'custom_food')]],
    ];
  }
  if (section !== 'medications' || !report.medications) return [];
  return [
    [t('medications.overview'), createAdherenceTable(report.medications, text)],
    [t('medications.remarks'), createDoseRemarkTable(report.medications, text)],
  ];
}

function listSectionRows(
  section: ReportSection,
  report: Report,
  text: ReportText,
  context: ExportContext,
): CsvRow[] {
  const sectionTitle = text.t(`sections.${section}.title`);
  if (!report[section]) return [[], [sectionTitle], [text.t('noEntries')]];
  const entityTables = SECTION_ENTITIES[section].map((entity): TitledTable => [
    context.t(`export.tables.${entity}`),
    [...createEntityTable(context, entity)],
  ]);
  return [...listSummaryTables(section, report, text, context), ...entityTables]
    .filter(([, rows]) => rows.length > 1)
    .flatMap(([title, rows]) => [[], [sectionTitle, title], ...rows]);
}

/** Entries are printed by the export's own tables, without the names of their authors. */
export function renderReportCsv(
  report: Report,
  text: ReportText,
  exportContext: ExportContext,
): string {
  const { t, format } = text;
  const { profile, span, today } = report;
  const records = selectReportRecords(exportContext.records, report);
  const context = { ...exportContext, records, hasAuthorColumn: false };
  const rows: CsvRow[] = [
    [t('csv.patient'), profile.displayName],
    [t('csv.birthDate'), profile.birthDate],
    [
      t('csv.disorder'),
      text.wellbeing.formatSubtype(profile) ?? t(`nutrition:disorders.${profile.disorder}`),
    ],
    [t('form.period'), span.from, span.to],
    [t('csv.created'), today],
    ...(report.isStale ? [[t('staleWarning')]] : []),
    ...report.sections.flatMap((section) => listSectionRows(section, report, text, context)),
  ];
  return createCsv(rows, format.decimalSeparator);
}
