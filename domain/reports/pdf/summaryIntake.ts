import { type Html, html } from '@/domain/documents/html';
import { renderTable, type TableCell } from '@/domain/documents/table';
import { getAveragePerKg } from '@/domain/growth/intakePerKg';
import { formatPerKg } from '@/domain/growth/perKgText';
import { getAdherencePercent } from '@/domain/medications/adherence';
import type { Amount } from '@/domain/nutrition/amounts';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';
import { sumBy } from '@/utils/math';

import type { DietReport } from '../dietReport';
import { listWeights } from '../growthReport';
import type { Report } from '../report';
import type { ReportText } from '../reportText';
import { NO_VALUE } from './reportPart';

/** Enough for any one disorder's targets. The daily tables have the rest. */
export const MAX_NUTRIENT_ROW_COUNT = 8;

type IntakeColumn = [label: string, getCell: (trend: IntakeTrend) => TableCell];

function formatTarget(
  { nutrient }: IntakeTrend,
  { currentTargets }: DietReport,
  { t, nutrients }: ReportText,
): string {
  const target = currentTargets.find((candidate) => candidate.nutrient === nutrient);
  if (!target) return NO_VALUE;
  const amount = nutrients.formatAmount(nutrient, target.dailyLimit);
  return target.dailyMinimum === null
    ? t(`summary.${target.kind}`, { amount })
    : `${nutrients.formatValue(nutrient, target.dailyMinimum)}–${amount}`;
}

function createOverCell({ points, summary }: IntakeTrend): TableCell {
  if (summary.overDayCount > 0) return { text: `▲ ${summary.overDayCount}`, emphasis: 'alert' };
  return points.some((point) => point.target?.kind === 'limit') ? '0' : NO_VALUE;
}

/** The columns for weight, sick days and a minimum appear only where the profile has them. */
function listColumns(
  diet: DietReport,
  { growth, today }: Report,
  text: ReportText,
): IntakeColumn[] {
  const { t, format, nutrients } = text;
  const formatAmount = ({ nutrient }: IntakeTrend, amount: Amount | number | null): string =>
    amount === null ? NO_VALUE : nutrients.formatAmount(nutrient, amount);
  const columns: (IntakeColumn | false)[] = [
    [t('columns.currentTarget'), (trend) => formatTarget(trend, diet, text)],
    [
      t('columns.averageIntake'),
      (trend) => ({ text: formatAmount(trend, trend.summary.average), emphasis: 'strong' }),
    ],
    !!growth?.perKg.length && [
      t('columns.perKg'),
      ({ points }) => {
        const perKg = getAveragePerKg(points, listWeights(growth), today);
        return perKg ? formatPerKg(perKg, format) : NO_VALUE;
      },
    ],
    [t('columns.averageTarget'), (trend) => formatAmount(trend, trend.summary.averageTarget)],
    diet.primary.summary.sickDayCount > 0 && [
      t('columns.sickAverage'),
      (trend) => formatAmount(trend, trend.summary.sickAverage),
    ],
    [t('columns.daysOver'), createOverCell],
    diet.trends.some(({ summary }) => summary.belowRangeDayCount > 0) && [
      t('columns.daysBelow'),
      ({ summary, latestTarget }) =>
        summary.belowRangeDayCount > 0 || latestTarget?.dailyMinimum
          ? String(summary.belowRangeDayCount)
          : NO_VALUE,
    ],
    [t('columns.incompleteDays'), ({ summary }) => String(summary.incompleteDayCount)],
    [
      t('columns.estimated'),
      // 0% must mean that nothing is estimated.
      ({ summary: { estimatedShare } }) =>
        t('percent', {
          percent: estimatedShare === 0 ? 0 : Math.max(1, Math.round(100 * estimatedShare)),
        }),
    ],
  ];
  return columns.filter((column) => column !== false);
}

/** "27 of 29 days logged · 2 incomplete · 3 sick days averaged apart". */
export function formatLoggedDays({ primary }: DietReport, { t }: ReportText): string {
  const { loggedDayCount, dayCount, incompleteDayCount, sickDayCount } = primary.summary;
  return [
    t('labs:intake.loggedDays', { loggedDayCount, dayCount }),
    t('labs:intake.incompleteDays', { incompleteDayCount }),
    ...(sickDayCount > 0 ? [t('summary.sickDays', { count: sickDayCount })] : []),
  ].join(' · ');
}

function formatFeeds(
  { formula, breastfeedsByDate }: DietReport,
  { t, format }: ReportText,
): string {
  const takenCount = sumBy(formula.courses, ({ adherence }) => adherence.takenCount);
  const expectedCount = sumBy(formula.courses, ({ adherence }) => adherence.expectedCount);
  const percent = getAdherencePercent(takenCount, expectedCount);
  const breastfeedCount = sumBy([...breastfeedsByDate.values()], (feeds) => feeds.length);
  return [
    percent !== null && t('summary.feeds', { takenCount, expectedCount, percent }),
    breastfeedCount > 0 &&
      t('summary.breastfeeds', {
        average: format.formatNumber(breastfeedCount / breastfeedsByDate.size, 1),
      }),
  ]
    .filter(Boolean)
    .join(' ');
}

export function renderIntakeTable(diet: DietReport, report: Report, text: ReportText): Html {
  const { t } = text;
  const columns = listColumns(diet, report, text);
  const omittedCount = diet.trends.length - MAX_NUTRIENT_ROW_COUNT;
  // Protein and energy matter to every clinic, so the further amino acids give way.
  const shownTrends = diet.trends.filter((_trend, index) => index === 0 || index > omittedCount);
  const table = renderTable({
    columns: [
      { label: t('columns.nutrient'), width: 1.55 },
      ...columns.map(([label], index) => ({
        label,
        width: index === 0 ? 1.35 : 1,
        isNumeric: true,
      })),
    ],
    rows: shownTrends.map((trend) => [
      { text: text.getIntakeName(trend), emphasis: 'strong' },
      ...columns.map(([, getCell]) => getCell(trend)),
    ]),
  });
  const line = [
    omittedCount > 0 && `${t('summary.more', { count: omittedCount })}.`,
    formatFeeds(diet, text),
  ]
    .filter(Boolean)
    .join(' ');
  return html`${table}${line && html`<p class="feeds clipped">${line}</p>`}`;
}
