import { type Html, html } from '@/domain/documents/html';
import { renderTable } from '@/domain/documents/table';
import type { CardText } from '@/domain/emergencyCard/cardText';
import { type IntakeNutrient, sumContributions } from '@/domain/nutrition/contribution';
import type { TargetNutrient } from '@/types/records';
import { groupBy } from '@/utils/groupBy';
import { sumBy } from '@/utils/math';

import {
  getEatenInstant,
  HOSPITAL_HOUR_COUNT,
  type HospitalRecords,
  isInHours,
  type LogLine,
} from './hospitalLog';

const LOG_CHARACTER_COUNT = 56;
/** Each of up to three days has a heading, and one line can say what is left out. */
const LOG_HEADING_LINE_COUNT = 6;
const DAY_HOUR_COUNT = HOSPITAL_HOUR_COUNT / 2;
const LINE_CLASSES = { routine: '', finding: 'strong', urgent: 'alert' };

/** An estimate, because the page is laid out by the phone's print engine. */
export function countTextLines(text: string, characterCount: number): number {
  return sumBy(text.split('\n'), (line) => Math.max(1, Math.ceil(line.length / characterCount)));
}

/** Totals of everything eaten, counted by the clinic or not. A day without entries is no zero. */
export function renderIntakeTable(
  records: HospitalRecords,
  limitedNutrients: readonly TargetNutrient[],
  now: number,
  { t, nutrients }: CardText,
): { markup: Html; lineCount: number } {
  const logsByDay = [0, DAY_HOUR_COUNT].map((toHour) =>
    records.food_log.filter((log) =>
      isInHours(getEatenInstant(log), now, toHour + DAY_HOUR_COUNT, toHour),
    ),
  );
  const rowNutrients: IntakeNutrient[] = [
    'fluid',
    'kcal',
    'natural_protein',
    'formula_protein',
    ...limitedNutrients,
  ];
  const rows = rowNutrients.map((nutrient) => [
    nutrient === 'natural_protein'
      ? t('card.naturalProtein')
      : t(`nutrition:nutrients.${nutrient}`),
    ...logsByDay.map((logs) =>
      logs.length === 0
        ? t('sickDays:hospital.notLogged')
        : nutrients.formatAmount(
            nutrient === 'natural_protein' ? 'protein' : nutrient,
            sumContributions(logs, nutrient),
          ),
    ),
  ]);
  const table = renderTable({
    columns: [
      { label: t('sickDays:hospital.nutrient'), width: 4 },
      { label: t('sickDays:hospital.lastDay'), width: 3, isNumeric: true },
      { label: t('sickDays:hospital.dayBefore'), width: 3, isNumeric: true },
    ],
    rows,
  });
  const hasBreastfeeds = records.breastfeed.some(({ at }) =>
    isInHours(at, now, HOSPITAL_HOUR_COUNT),
  );
  const note = [
    t('sickDays:hospital.intakeNote'),
    hasBreastfeeds && t('sickDays:hospital.breastfeedNote'),
  ]
    .filter(Boolean)
    .join(' ');
  return {
    markup: html`${table}<small class="muted">${note}</small>`,
    lineCount: 1.25 * rows.length + 3,
  };
}

/** Drops the oldest feeds and doses until the lines fit. No finding is dropped. */
function fitLines(lines: readonly LogLine[], maxLineCount: number): LogLine[] {
  const countLines = ({ text }: LogLine): number => countTextLines(text, LOG_CHARACTER_COUNT);
  let freeLineCount =
    maxLineCount -
    sumBy(
      lines.filter(({ kind }) => kind !== 'routine'),
      countLines,
    );
  return lines.filter(
    (line) => line.kind !== 'routine' || (freeLineCount -= countLines(line)) >= 0,
  );
}

export function renderLog(
  lines: readonly LogLine[],
  maxLineCount: number,
  { t, format }: CardText,
): Html {
  if (lines.length === 0) return html`<p class="muted">${t('card.none')}</p>`;
  const shownLines = fitLines(lines, maxLineCount - LOG_HEADING_LINE_COUNT);
  const omittedCount = lines.length - shownLines.length;
  const renderLine = ({ localTime, text, kind }: LogLine): Html =>
    html`<tr>
      <td>${localTime ? format.formatTime(localTime) : '–'}</td>
      <td class="${LINE_CLASSES[kind]}">${text}</td>
    </tr>`;
  const days = [...groupBy(shownLines, (line) => line.localDate)].map(
    ([date, dayLines]) =>
      html`<h3>${format.formatDate(date, 'long')}</h3>
        <table class="log">
          ${dayLines.map(renderLine)}
        </table>`,
  );
  return html`${days}
  ${omittedCount > 0 && html`<small class="muted">${t('sickDays:hospital.omitted', { count: omittedCount })}</small>`}`;
}
