import type { Html } from '@/domain/documents/html';
import { renderTable, type TableRow } from '@/domain/documents/table';
import type { IntakeTrend } from '@/domain/trends/intakeTrend';

import type { DietReport } from '../dietReport';
import type { ReportText } from '../reportText';
import { NO_VALUE } from './reportPart';

function createRow(trend: IntakeTrend, { currentTargets }: DietReport, text: ReportText): TableRow {
  const { t, nutrients } = text;
  const { nutrient, points, summary } = trend;
  const { average, averageTarget, overDayCount, incompleteDayCount, estimatedShare } = summary;
  const target = currentTargets.find((candidate) => candidate.nutrient === nutrient);
  const hasLimit = points.some((point) => point.target?.kind === 'limit');
  const overDays = String(overDayCount);
  // 0% must mean that nothing is estimated.
  const estimatedPercent = estimatedShare === 0 ? 0 : Math.max(1, Math.round(100 * estimatedShare));

  return [
    { text: text.getIntakeName(trend), emphasis: 'strong' },
    target
      ? t(`summary.${target.kind}`, { amount: nutrients.formatAmount(nutrient, target.dailyLimit) })
      : NO_VALUE,
    { text: average ? nutrients.formatAmount(nutrient, average) : NO_VALUE, emphasis: 'strong' },
    averageTarget === null ? NO_VALUE : nutrients.formatAmount(nutrient, averageTarget),
    overDayCount > 0
      ? { text: `▲ ${overDays}`, emphasis: 'alert' }
      : hasLimit
        ? overDays
        : NO_VALUE,
    String(incompleteDayCount),
    t('percent', { percent: estimatedPercent }),
  ];
}

/** "27 of 29 days logged · 2 incomplete". */
export function formatLoggedDays({ primary }: DietReport, { t }: ReportText): string {
  const { loggedDayCount, dayCount, incompleteDayCount } = primary.summary;
  const loggedDays = t('labs:intake.loggedDays', { loggedDayCount, dayCount });
  return `${loggedDays} · ${t('labs:intake.incompleteDays', { incompleteDayCount })}`;
}

export function renderIntakeTable(diet: DietReport, text: ReportText): Html {
  const { t } = text;
  const numericLabels = [
    t('columns.currentTarget'),
    t('columns.averageIntake'),
    t('columns.averageTarget'),
    t('columns.daysOver'),
    t('columns.incompleteDays'),
    t('columns.estimated'),
  ];
  const columns = [
    { label: t('columns.nutrient'), width: 1.5 },
    ...numericLabels.map((label) => ({ label, width: 1, isNumeric: true })),
  ];
  return renderTable({ columns, rows: diet.trends.map((trend) => createRow(trend, diet, text)) });
}
