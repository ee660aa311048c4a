import { html } from '@/domain/documents/html';
import { renderTable, type TableCell } from '@/domain/documents/table';
import type { Adherence } from '@/domain/medications/adherence';
import { groupBy } from '@/utils/groupBy';

import type { DoseDay, MedicationCourse, MedicationReport } from '../medicationReport';
import type { ReportText } from '../reportText';
import { NO_VALUE, type ReportPart } from './reportPart';

const DAYS_OF_MONTH = Array.from({ length: 31 }, (_, index) => index + 1);

/** "27 of 29 (93%)". */
export function formatAdherence(adherence: Adherence, { t }: ReportText): string {
  const { takenCount, expectedCount, extraCount, percent } = adherence;
  if (percent !== null) return t('medications.adherence', { takenCount, expectedCount, percent });
  return extraCount > 0 ? t('medications.extraCount', { count: extraCount }) : NO_VALUE;
}

function createOverviewPart(courses: readonly MedicationCourse[], text: ReportText): ReportPart {
  const { t, medications } = text;
  return {
    title: t('medications.overview'),
    table: {
      columns: [
        { label: t('columns.medication'), width: 20 },
        { label: t('medications.prescriptionAtEnd'), width: 33 },
        { label: t('columns.takenOfDue'), width: 17, isNumeric: true },
        { label: t('medications:adherence.skipped'), width: 9, isNumeric: true },
        { label: t('medications:adherence.missed'), width: 12, isNumeric: true },
        { label: t('medications:adherence.extra'), width: 7, isNumeric: true },
      ],
      rows: courses.map(({ history, prescription, adherence }) => [
        { text: history.medication.name, emphasis: 'strong' },
        prescription ? medications.formatPrescription(prescription) : t('events.stopped'),
        formatAdherence(adherence, text),
        ...[adherence.skippedCount, adherence.missedCount, adherence.extraCount].map(String),
      ]),
    },
  };
}

function createChangesPart({ changes }: MedicationReport, text: ReportText): ReportPart {
  const { t, format, medications } = text;
  return {
    title: t('medications.changes'),
    table: {
      columns: [
        { label: t('columns.date'), width: 17 },
        { label: t('columns.medication'), width: 25 },
        { label: t('columns.change'), width: 12 },
        { label: t('columns.prescription'), width: 46 },
      ],
      rows: changes.map(({ name, prescription, event }) => [
        format.formatDate(prescription.effectiveFrom, 'weekdayMedium'),
        name,
        t(`events.${event}`),
        prescription.isActive ? medications.formatPrescription(prescription) : '',
      ]),
    },
  };
}

function createDayCell({ slots, extraDoses }: DoseDay): TableCell {
  const takenCount = slots.filter((slot) => slot.state === 'taken').length;
  const extra = extraDoses.length > 0 ? `+${extraDoses.length}` : '';
  if (slots.length === 0) return extra;
  if (takenCount === slots.length) return `●${extra}`;
  return { text: `${takenCount}/${slots.length}${extra}`, emphasis: 'alert' };
}

/** A row for each month with a dose, and a column for each day of the month. */
function listCalendarParts({ history, days }: MedicationCourse, text: ReportText): ReportPart[] {
  const { t, format } = text;
  const doseDays = days.filter((day) => day.slots.length + day.extraDoses.length > 0);
  if (doseDays.length === 0) return [];

  const rows = [...groupBy(doseDays, (day) => day.date.slice(0, 7))].map(([month, monthDays]) => {
    const cells = new Map(monthDays.map((day) => [Number(day.date.slice(8)), createDayCell(day)]));
    const label = format.formatDate(`${month}-01`, 'month');
    return [label, ...DAYS_OF_MONTH.map((day) => cells.get(day) ?? '')];
  });
  const columns = [
    { label: '', width: 2.6 },
    ...DAYS_OF_MONTH.map((day) => ({ label: String(day), width: 1 })),
  ];
  return [
    {
      title: t('medications.calendar', { name: history.medication.name }),
      note: t('medications.calendarNote'),
      content: html`<div class="calendar">${renderTable({ columns, rows })}</div>`,
    },
  ];
}

function createRemarksPart({ doses }: MedicationReport, text: ReportText): ReportPart {
  const { t, format, medications } = text;
  const remarkLabels = t('doseRemarks', { returnObjects: true });
  return {
    title: t('medications.remarks'),
    table: {
      columns: [
        { label: t('columns.date'), width: 17 },
        { label: t('columns.time'), width: 10 },
        { label: t('columns.medication'), width: 30 },
        { label: t('columns.dose'), width: 15, isNumeric: true },
        { label: t('columns.note'), width: 28 },
      ],
      rows: doses.flatMap(({ dose, remark }): TableCell[][] => {
        if (remark === null) return [];
        const label = remarkLabels[remark];
        return [
          [
            format.formatDate(dose.localDate, 'weekdayMedium'),
            format.formatTime(dose.localTime),
            dose.medicationName,
            medications.formatDose(dose.amount, dose.unit),
            remark === 'double' ? { text: label, emphasis: 'alert' } : label,
          ],
        ];
      }),
    },
  };
}

export function listMedicationParts(report: MedicationReport, text: ReportText): ReportPart[] {
  return [
    createOverviewPart(report.courses, text),
    createChangesPart(report, text),
    ...report.courses.flatMap((course) => listCalendarParts(course, text)),
    createRemarksPart(report, text),
  ];
}
