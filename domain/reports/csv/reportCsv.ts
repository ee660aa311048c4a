import { createCsv, type CsvRow } from '@/domain/documents/csv';

import type { Report } from '../report';
import type { ReportText } from '../reportText';
import type { ReportSection } from '../reportTypes';
import type { CsvTable } from './csvTable';
import { listDietTables } from './dietTables';
import {
  listActivityTables,
  listLabTables,
  listMedicationTables,
  listWellbeingTables,
} from './healthTables';

function listTables(section: ReportSection, report: Report, text: ReportText): CsvTable[] | null {
  switch (section) {
    case 'diet':
      return report.diet && listDietTables(report.diet, report, text);
    case 'labs':
      return report.labs && listLabTables(report.labs, text);
    case 'medications':
      return report.medications && listMedicationTables(report.medications, text);
    case 'wellbeing':
      return report.wellbeing && listWellbeingTables(report.wellbeing, text);
    case 'activity':
      return report.activity && listActivityTables(report.activity, text);
  }
}

function listSectionRows(section: ReportSection, report: Report, text: ReportText): CsvRow[] {
  const sectionTitle = text.t(`sections.${section}.title`);
  const tables = (listTables(section, report, text) ?? []).filter(({ rows }) => rows.length > 0);
  if (tables.length === 0) return [[], [sectionTitle], [text.t('noEntries')]];
  return tables.flatMap(({ title, header, rows }) => [[], [sectionTitle, title], header, ...rows]);
}

export function renderReportCsv(report: Report, text: ReportText): string {
  const { t, format } = text;
  const { profile, span, today } = report;
  const rows: CsvRow[] = [
    [t('csv.patient'), profile.displayName],
    [t('csv.birthDate'), profile.birthDate],
    [t('csv.disorder'), t(`nutrition:disorders.${profile.disorder}`)],
    [t('form.period'), span.from, span.to],
    [t('csv.created'), today],
    ...(report.isStale ? [[t('staleWarning')]] : []),
    ...report.sections.flatMap((section) => listSectionRows(section, report, text)),
  ];
  return createCsv(rows, format.decimalSeparator);
}
