import { type Html, html } from '@/domain/documents/html';
import { renderTable, type Table } from '@/domain/documents/table';
import type { DeviceTrend } from '@/domain/trends/deviceTrend';
import type { Disorder } from '@/types/records';
import { joinDetails } from '@/utils/text';

import type { LabReport } from '../labReport';
import type { MedicationReport } from '../medicationReport';
import type { Report, WellbeingReport } from '../report';
import type { ReportText } from '../reportText';
import type { ReportSection } from '../reportTypes';
import { formatDeviceValue } from './activitySection';
import { createResultCell } from './labSection';
import { formatAdherence } from './medicationSection';
import { NO_VALUE } from './reportPart';
import {
  formatFrequencies,
  renderGrowthPanel,
  renderSickDayPanel,
  renderUrgentLine,
} from './summaryHealth';
import { formatLoggedDays, MAX_NUTRIENT_ROW_COUNT, renderIntakeTable } from './summaryIntake';

/** Enough for the analytes that any one disorder monitors. The sections list the rest. */
const MAX_ROW_COUNT = 5;
/** The rows of the diet's table and of the lists under it that fit the shortest page. */
const SHARED_ROW_COUNT = 10;
const GROWTH_PANEL_ROW_COUNT = 4;
/** Panels stand in pairs of similar height. */
const PANEL_ORDER: readonly ReportSection[] = [
  'diet',
  'labs',
  'medications',
  'growth',
  'sickDays',
  'wellbeing',
  'activity',
];

function countNutrientRows({ diet }: Report): number {
  return Math.min(MAX_NUTRIENT_ROW_COUNT, diet?.trends.length ?? 0);
}

function getMaxRowCount(report: Report): number {
  return Math.min(MAX_ROW_COUNT, SHARED_ROW_COUNT - countNutrientRows(report));
}

function renderShortTable(
  { columns, rows }: Table,
  maxRowCount: number,
  { t }: ReportText,
  remark: string | false = false,
): Html {
  const omittedCount = rows.length - maxRowCount;
  const note = joinDetails([
    omittedCount > 0 && t('summary.more', { count: omittedCount }),
    remark,
  ]);
  return html`${renderTable({ columns, rows: rows.slice(0, maxRowCount) })}
  ${note && html`<p class="note clipped">${note}</p>`}`;
}

function renderLabs(
  { series, pendingSamples }: LabReport,
  maxRowCount: number,
  text: ReportText,
): Html {
  const { t, format, labs } = text;
  const pendingLine =
    pendingSamples.length > 0 && t('summary.pending', { count: pendingSamples.length });
  if (series.length === 0) return html`<p>${pendingLine}</p>`;
  const columns = [
    { label: t('columns.test'), width: 29 },
    { label: t('columns.latestResult'), width: 33, isNumeric: true },
    { label: t('columns.range'), width: 23, isNumeric: true },
    { label: t('columns.date'), width: 15, isNumeric: true },
  ];
  const rows = series.map(({ analyte, latest }) => [
    labs.formatAnalyte(analyte),
    createResultCell(latest, text),
    labs.formatRange(latest) ?? NO_VALUE,
    format.formatDate(latest.date, 'short'),
  ]);
  return renderShortTable({ columns, rows }, maxRowCount, text, pendingLine);
}

function renderMedications(
  { courses }: MedicationReport,
  maxRowCount: number,
  text: ReportText,
): Html {
  const { t, medications } = text;
  const columns = [
    { label: t('columns.medication'), width: 38 },
    { label: t('columns.eachDose'), width: 24, isNumeric: true },
    { label: t('columns.takenOfDue'), width: 38, isNumeric: true },
  ];
  const rows = [...courses]
    .sort((left, right) => right.adherence.expectedCount - left.adherence.expectedCount)
    .map(({ history, prescription, adherence }) => [
      history.medication.name,
      prescription
        ? medications.formatDose(prescription.dose, prescription.unit)
        : t('events.stopped'),
      formatAdherence(adherence, text),
    ]);
  return renderShortTable({ columns, rows }, maxRowCount, text);
}

/** The symptoms that are urgent for `disorder` take the line, if there are any. */
function renderSymptoms(
  { symptoms, moods }: WellbeingReport,
  disorder: Disorder,
  text: ReportText,
): Html {
  const { wellbeing } = text;
  const codes = symptoms.flatMap((entry) => entry.symptoms);
  const urgentNames = [...symptoms, ...moods].flatMap((entry) =>
    wellbeing.listUrgentNames(entry, disorder),
  );
  const typedNames = symptoms.map((entry) => entry.otherSymptom).filter(Boolean);
  const line = formatFrequencies([...codes.map(wellbeing.formatSymptom), ...typedNames]);
  return renderUrgentLine(urgentNames, text) ?? html`<p class="clamped muted">${line}</p>`;
}

function renderWellbeing(report: WellbeingReport, disorder: Disorder, text: ReportText): Html {
  const { t, format } = text;
  const { symptoms, moodTrend } = report;
  const { average } = moodTrend;
  const dayCount = new Set(symptoms.map((entry) => entry.localDate)).size;
  const sentences = [
    average !== null && t('summary.mood', { score: format.formatNumber(average, 1) }),
    dayCount === 0 ? t('summary.noSymptoms') : t('summary.symptomDays', { count: dayCount }),
  ];
  return html`<p>${joinDetails(sentences)}</p>
    ${renderSymptoms(report, disorder, text)}`;
}

function renderActivity(trends: readonly DeviceTrend[], text: ReportText): Html {
  const averages = trends.map(({ kind, average }) =>
    text.t(`summary.devices.${kind}`, { value: formatDeviceValue(kind, average, text) }),
  );
  return html`<p>${joinDetails(averages)}</p>`;
}

function renderContent(section: ReportSection, report: Report, text: ReportText): Html | null {
  switch (section) {
    case 'diet':
      return report.diet && renderIntakeTable(report.diet, report, text);
    case 'growth':
      return report.growth && renderGrowthPanel(report.growth, text);
    case 'sickDays':
      return report.sickDays && renderSickDayPanel(report.sickDays, report.profile.disorder, text);
    case 'labs':
      return report.labs && renderLabs(report.labs, getMaxRowCount(report), text);
    case 'medications':
      return (
        report.medications && renderMedications(report.medications, getMaxRowCount(report), text)
      );
    case 'wellbeing':
      return report.wellbeing && renderWellbeing(report.wellbeing, report.profile.disorder, text);
    case 'activity':
      return report.activity && renderActivity(report.activity, text);
  }
}

/** The table rows that `renderPanels` stacks. Labs and medications stand side by side. */
export function countPanelRows(report: Report): number {
  const { labs, medications, growth, sickDays } = report;
  const longestListLength = Math.max(labs?.series.length ?? 0, medications?.courses.length ?? 0);
  return (
    countNutrientRows(report) +
    Math.min(getMaxRowCount(report) + 1, longestListLength) +
    (growth || sickDays ? GROWTH_PANEL_ROW_COUNT : 0)
  );
}

export function renderPanels(report: Report, text: ReportText): Html {
  const { t } = text;
  const panels = PANEL_ORDER.filter((section) => report.sections.includes(section)).map(
    (section) => {
      const isDiet = section === 'diet';
      const subtitle = isDiet && report.diet && formatLoggedDays(report.diet, text);
      return html`<div class="${isDiet && 'wide'}">
        <h3>${t(`sections.${section}.title`)} <span class="muted">${subtitle}</span></h3>
        ${renderContent(section, report, text) ?? html`<p class="muted">${t('noEntries')}</p>`}
      </div>`;
    },
  );
  return html`<div class="panels">${panels}</div>`;
}
