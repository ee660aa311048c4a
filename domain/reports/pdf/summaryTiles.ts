import { DISORDER_RULES } from '@/constants/disorders';
import { type Html, html } from '@/domain/documents/html';
import type { LabSeries } from '@/domain/labs/labSeries';
import { getAdherencePercent } from '@/domain/medications/adherence';
import { isAveraged } from '@/domain/nutrition/intakeSummary';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import { sumBy } from '@/utils/math';

import type { DietReport } from '../dietReport';
import type { MedicationReport } from '../medicationReport';
import type { Report } from '../report';
import type { ReportText } from '../reportText';
import { STATUS_MARKS } from './labSection';

interface Tile {
  label: string;
  value: string;
  unit: string;
  caption: string;
  isAlert?: boolean;
}

function listIntakeTiles(trend: IntakeTrend, text: ReportText): Tile[] {
  const { t, nutrients } = text;
  const { nutrient, summary, latestTarget, points } = trend;
  const { average, averageTarget, overDayCount, loggedDayCount } = summary;
  if (average === null) return [];

  const limitCount = new Set(
    points.filter(isAveraged).flatMap((point) => point.target?.dailyLimit ?? []),
  ).size;
  const name = text.getIntakeName(trend);
  const averageTile: Tile = {
    label: t('columns.averageIntake'),
    value: nutrients.formatValue(nutrient, average),
    unit: t('summary.perDay', { unit: nutrients.getUnit(nutrient) }),
    caption:
      latestTarget && averageTarget !== null
        ? t(`tiles.${latestTarget.kind}.${limitCount > 1 ? 'changed' : 'constant'}`, {
            name,
            amount: nutrients.formatAmount(nutrient, averageTarget),
          })
        : t('tiles.noTarget', { name }),
  };
  if (latestTarget?.kind !== 'limit') return [averageTile];
  return [
    averageTile,
    {
      label: t('tiles.daysOver'),
      value: String(overDayCount),
      unit: t('tiles.ofLoggedDays', { count: loggedDayCount }),
      caption: t('tiles.daysOverCaption'),
    },
  ];
}

function listCalorieTiles({ trends }: DietReport, { t }: ReportText): Tile[] {
  const trend = trends.find(({ nutrient }) => nutrient === 'kcal');
  if (trend?.latestTarget?.kind !== 'goal' || trend.summary.loggedDayCount === 0) return [];
  return [
    {
      label: t('tiles.daysUnder'),
      value: String(trend.summary.underGoalDayCount),
      unit: t('tiles.ofLoggedDays', { count: trend.summary.loggedDayCount }),
      caption: t('tiles.daysUnderCaption'),
    },
  ];
}

function createLabTile(principal: LabSeries, { t, format, labs }: ReportText): Tile {
  const { latest, analyte, unit } = principal;
  const mark = STATUS_MARKS[latest.status];
  const status = t(`labs:status.${latest.status}`);
  return {
    label: t('tiles.latestLevel', { analyte: labs.formatAnalyte(analyte) }),
    value: labs.formatValue(latest),
    unit,
    caption: `${mark ?? ''} ${status} · ${format.formatDate(latest.date, 'short')}`,
    isAlert: mark !== undefined,
  };
}

function listDoseTiles({ courses }: MedicationReport, { t }: ReportText): Tile[] {
  const takenCount = sumBy(courses, ({ adherence }) => adherence.takenCount);
  const expectedCount = sumBy(courses, ({ adherence }) => adherence.expectedCount);
  const percent = getAdherencePercent(takenCount, expectedCount);
  if (percent === null) return [];
  return [
    {
      label: t('medications:adherence.prescription.title'),
      value: t('percent', { percent }),
      unit: '',
      caption: t('tiles.dosesDue', { takenCount, expectedCount }),
    },
  ];
}

function renderTile({ label, value, unit, caption, isAlert }: Tile): Html {
  return html`<div class="card">
    <p class="overline clipped">${label}</p>
    <p class="figure">${value} <span class="muted">${unit}</span></p>
    <p class="${isAlert ? 'alert' : 'muted'}">${caption}</p>
  </div>`;
}

export function renderTiles(report: Report, text: ReportText): Html | null {
  const { diet, labs, medications, profile } = report;
  const { hasCalorieGoal } = DISORDER_RULES[profile.disorder];
  const tiles = [
    ...(diet ? listIntakeTiles(diet.primary, text) : []),
    ...(diet && hasCalorieGoal ? listCalorieTiles(diet, text) : []),
    ...(labs?.principal ? [createLabTile(labs.principal, text)] : []),
    ...(medications ? listDoseTiles(medications, text) : []),
  ];
  return tiles.length === 0 ? null : html`<div class="tiles">${tiles.map(renderTile)}</div>`;
}
