import Papa from 'papaparse';

import { createPkuInfant } from '@/dev/seed/clinicVisits';
import { createPastIllnessEdits } from '@/dev/seed/sickDays';
import { createLabResultEdit } from '@/dev/seed/labs';
import { createSampleMedication } from '@/dev/seed/medications';
import { createClinicHistoryEdits, toProfileRecords, toReportRecords } from '@/dev/seed/reports';
import { createTargetEdit, getDateDaysAgo, SAMPLE_PROFILE } from '@/dev/seed/sampleRecords';
import { DISORDER_ANALYTES } from '@/constants/analytes';
import { AMINO_ACIDS } from '@/constants/nutrients';
import { createExportContext } from '@/domain/dataExport/columns';
import { renderReport as renderFormat } from '@/domain/reports/renderReport';
import { createReport } from '@/domain/reports/report';
import { createReportText } from '@/domain/reports/reportText';
import { REPORT_FORMATS, REPORT_SECTIONS } from '@/domain/reports/reportTypes';
import { i18n } from '@/locales/i18n';
import { createFormatter, US_FORMAT_SETTINGS } from '@/utils/format';

const { formatDate } = createFormatter(US_FORMAT_SETTINGS);

/** By default every section of the sample profile's last 30 days. */
export function renderReport(edits, { dayCount = 30, ...options } = {}) {
  const today = getDateDaysAgo(0);
  const records = toReportRecords(toProfileRecords(edits));
  const report = createReport(records, {
    profile: SAMPLE_PROFILE,
    span: { from: getDateDaysAgo(dayCount - 1), to: today },
    sections: REPORT_SECTIONS,
    hasDietRecord: false,
    today,
    now: Date.now(),
    labUnit: 'as_entered',
    isStale: false,
    ...options,
  });
  const text = createReportText(createFormatter(US_FORMAT_SETTINGS), i18n);
  const context = createExportContext({ members: [], records }, text.format, i18n);
  const [html, csv, dailyCsv] = REPORT_FORMATS.map((format) =>
    renderFormat(format, report, text, context),
  );
  return { report, html, csv, dailyCsv, context };
}

/** Every nutrient has a target, and there are more tests and medications than the summary lists. */
export function createCrowdedEdits(disorder) {
  const analytes = [...DISORDER_ANALYTES[disorder], 'Vitamin D', 'Ferritin', 'Zinc', 'Selenium'];
  const medicationNames = [
    'Levocarnitine',
    'Carglumic acid',
    'Metronidazole',
    'Hydroxocobalamin injection, compounded',
    'Sodium bicarbonate',
  ];
  return [
    ...AMINO_ACIDS.map((aminoAcid) => createTargetEdit(aminoAcid, 2750)),
    createTargetEdit('protein', 36, { includesFormula: true }),
    createTargetEdit('kcal', 1500),
    ...createClinicHistoryEdits(30),
    ...createPkuInfant().edits.filter(({ entity }) => !['target', 'lab_result'].includes(entity)),
    ...createPastIllnessEdits(),
    ...analytes.map((analyte) => createLabResultEdit(1250.5, 3, { analyte })),
    ...medicationNames.flatMap((name) => createSampleMedication(name).edits),
  ];
}

/** The text of each table row of a report's HTML, cell by cell. */
export function listHtmlRows(html) {
  return [...html.matchAll(/<tr>(.*?)<\/tr>/gs)].map(([, row]) =>
    [...row.matchAll(/<t[dh][^>]*>(.*?)<\/t[dh]>/gs)].map(([, cell]) => cell.trim()),
  );
}

export function listDayRows(html, daysAgo) {
  const date = formatDate(getDateDaysAgo(daysAgo), 'weekdayMedium');
  return listHtmlRows(html).flatMap(([first, ...cells]) => (first === date ? [cells] : []));
}

export function listCsvRows(csv, firstCell) {
  return Papa.parse(csv, { delimiter: ',' }).data.filter((row) => row[0] === firstCell);
}
